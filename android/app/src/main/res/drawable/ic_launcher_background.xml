<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:endColor="@color/hero_end" android:startColor="@color/mark_start" />
</shape>
