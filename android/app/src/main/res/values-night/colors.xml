<resources>
    <color name="ground">#101613</color>
    <color name="green">#8FD3AE</color>
</resources>
