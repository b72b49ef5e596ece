<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#ffffff"
        android:pathData="M2,13h2v4h-2zM6,10h2v10h-2zM14,12h2v6h-2zM18,11h2v8h-2zM10,2h11l-2.5,3.5l2.5,3.5h-9v13h-2z" />
</vector>
