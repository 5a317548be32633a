<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- Debug builds alone use the network, to load JavaScript from Metro. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
