<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/icon_background"
        android:pathData="M2,24a22,22 0,1 0,44 0a22,22 0,1 0,-44 0z" />
    <path
        android:fillColor="@color/accent"
        android:pathData="M14,24a10,10 0,1 0,20 0a10,10 0,1 0,-20 0z" />
</vector>
