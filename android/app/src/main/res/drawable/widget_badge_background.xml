<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/warning_fill" />
    <corners android:radius="6dp" />
    <padding android:bottom="2dp" android:left="7dp" android:right="7dp" android:top="2dp" />
</shape>
