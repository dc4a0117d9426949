<?xml version="1.0" encoding="utf-8"?>
<!-- The gallery preview before Android 12. Bars stand for text, so it suits every language. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="320dp"
    android:height="160dp"
    android:viewportWidth="320"
    android:viewportHeight="160">
    <path
        android:fillColor="@color/hero_start"
        android:pathData="M20,0 h280 a20,20 0 0 1 20,20 v120 a20,20 0 0 1 -20,20 h-280 a20,20 0 0 1 -20,-20 v-120 a20,20 0 0 1 20,-20 z" />
    <group android:translateX="14" android:translateY="14">
        <path
            android:fillColor="@color/on_hero_secondary"
            android:pathData="M7,12 a5,5 0 1 0 10,0 a5,5 0 1 0 -10,0 z" />
        <path
            android:pathData="M12,2 v2 M12,20 v2 M2,12 h2 M20,12 h2 M5,5 l1.4,1.4 M19,19 l-1.4,-1.4 M19,5 l-1.4,1.4 M5,19 l1.4,-1.4"
            android:strokeColor="@color/on_hero_secondary"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
    <path
        android:pathData="M50,26 h70"
        android:strokeColor="@color/on_hero_secondary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="8" />
    <path
        android:pathData="M23,108 h240 M23,134 h150"
        android:strokeColor="@color/on_hero"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="14" />
</vector>
