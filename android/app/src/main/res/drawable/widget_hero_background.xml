<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape>
            <gradient android:angle="315" android:endColor="@color/hero_end" android:startColor="@color/hero_start" />
            <corners android:radius="@dimen/widget_corner_radius" />
        </shape>
    </item>
    <item android:drawable="@drawable/widget_watermark" android:gravity="top|right" android:top="4dp" />
</layer-list>
