<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="15dp"
    android:height="15dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="@color/on_hero_secondary"
        android:pathData="M7,12 a5,5 0 1 0 10,0 a5,5 0 1 0 -10,0 z" />
    <path
        android:pathData="M12,2 v2 M12,20 v2 M2,12 h2 M20,12 h2 M5,5 l1.4,1.4 M19,19 l-1.4,-1.4 M19,5 l-1.4,1.4 M5,19 l1.4,-1.4"
        android:strokeColor="@color/on_hero_secondary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
