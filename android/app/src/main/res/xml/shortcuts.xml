<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_emergency"
        android:shortcutId="emergency"
        android:shortcutShortLabel="@string/emergency_shortcut">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="app://emergency"
            android:targetClass="app.pocketwise.ShortcutActivity"
            android:targetPackage="app.pocketwise" />
    </shortcut>
</shortcuts>
