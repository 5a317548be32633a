<resources>
    <color name="ground">#FAF5EA</color>
    <color name="green">#1F5B45</color>
    <color name="icon_ground">#1F5B45</color>
</resources>
