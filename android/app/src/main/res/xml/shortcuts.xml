<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_record"
        android:shortcutId="record"
        android:shortcutShortLabel="@string/shortcut_record">
        <intent
            android:action="app.cuemark.recorder.action.RECORD"
            android:targetClass="app.cuemark.recorder.RecordShortcutActivity"
            android:targetPackage="app.cuemark.recorder" />
    </shortcut>
</shortcuts>
