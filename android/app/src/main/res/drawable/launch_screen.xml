<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/ground" />
    <item
        android:width="108dp"
        android:height="108dp"
        android:drawable="@mipmap/ic_launcher"
        android:gravity="center" />
</layer-list>
