<resources>
    <!-- From Android 12 on, the system draws the launch screen from the icon. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/ground</item>
    </style>
</resources>
