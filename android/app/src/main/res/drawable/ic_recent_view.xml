<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="15dp"
    android:height="15dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="@color/primary"
        android:pathData="M2,12 a10,10 0 1 0 20,0 a10,10 0 1 0 -20,0 z" />
    <path
        android:pathData="M12,6.5 v6 h4.5"
        android:strokeColor="@color/surface"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
