<resources>
    <string name="app_name">Dog Training</string>
</resources>
