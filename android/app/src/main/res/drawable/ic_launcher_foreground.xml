<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:scaleX="0.88"
        android:scaleY="0.88">
        <path
            android:fillColor="@color/accent"
            android:pathData="M27.5,55h4v8h-4zM34.5,49h4v20h-4zM41.5,44h4v30h-4zM55.5,51h4v16h-4zM62.5,47h4v24h-4zM69.5,52h4v14h-4zM76.5,56h4v6h-4z" />
        <path
            android:fillColor="@color/icon_marker"
            android:pathData="M48.5,28h22l-5,7l5,7h-18v38h-4z" />
    </group>
</vector>
