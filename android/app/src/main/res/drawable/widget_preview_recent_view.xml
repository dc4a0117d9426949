<?xml version="1.0" encoding="utf-8"?>
<!-- The gallery preview before Android 12. Bars stand for text, so it suits every language. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="160dp"
    android:height="160dp"
    android:viewportWidth="160"
    android:viewportHeight="160">
    <path
        android:fillColor="@color/surface"
        android:pathData="M20,0 h120 a20,20 0 0 1 20,20 v120 a20,20 0 0 1 -20,20 h-120 a20,20 0 0 1 -20,-20 v-120 a20,20 0 0 1 20,-20 z" />
    <group android:translateX="14" android:translateY="14">
        <path
            android:fillColor="@color/primary"
            android:pathData="M2,12 a10,10 0 1 0 20,0 a10,10 0 1 0 -20,0 z" />
        <path
            android:pathData="M12,6.5 v6 h4.5"
            android:strokeColor="@color/surface"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
    <path
        android:pathData="M50,26 h76"
        android:strokeColor="@color/primary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="8" />
    <path
        android:pathData="M21,72 h100 M21,92 h116"
        android:strokeColor="@color/secondary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="10" />
    <path
        android:pathData="M20,138 h44"
        android:strokeAlpha="0.5"
        android:strokeColor="@color/tertiary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="8" />
</vector>
