<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="15dp"
    android:height="15dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="@color/primary"
        android:pathData="M7,6 c4,0 4.5,5 3,10 h-6 c-1.5,-5 -1,-10 3,-10 z M4,18 h6 v1.5 a3,3 0 0 1 -6,0 z M17,1.5 c4,0 4.5,5 3,10 h-6 c-1.5,-5 -1,-10 3,-10 z M14,13.5 h6 v1.5 a3,3 0 0 1 -6,0 z" />
</vector>
