<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="44dp"
    android:height="44dp"
    android:viewportWidth="44"
    android:viewportHeight="44">
    <path
        android:fillColor="@color/muted"
        android:pathData="M0,22 a22,22 0 1 0 44,0 a22,22 0 1 0 -44,0 z" />
    <path
        android:pathData="M22,17 q-3,-3 -10,-3 v14 q7,0 10,3 q3,-3 10,-3 v-14 q-7,0 -10,3 v14"
        android:strokeColor="@color/secondary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.5" />
</vector>
