<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/emergency"
        android:pathData="M2,24 a22,22 0 1 0 44,0 a22,22 0 1 0 -44,0 z" />
    <path
        android:pathData="M24,15 v18 M15,24 h18"
        android:strokeColor="@color/on_emergency"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="6" />
</vector>
