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
        android:pathData="M15,23 l5,5 l9,-11"
        android:strokeColor="@color/secondary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.5" />
</vector>
