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
            android:pathData="M7,6 c4,0 4.5,5 3,10 h-6 c-1.5,-5 -1,-10 3,-10 z M4,18 h6 v1.5 a3,3 0 0 1 -6,0 z M17,1.5 c4,0 4.5,5 3,10 h-6 c-1.5,-5 -1,-10 3,-10 z M14,13.5 h6 v1.5 a3,3 0 0 1 -6,0 z" />
    </group>
    <path
        android:pathData="M50,26 h60"
        android:strokeColor="@color/primary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="8" />
    <path
        android:pathData="M21,72 h116 M21,92 h76"
        android:strokeColor="@color/secondary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="10" />
    <path
        android:pathData="M25,135 h60"
        android:strokeColor="@color/warning_fill"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="18" />
</vector>
