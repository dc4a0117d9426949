<?xml version="1.0" encoding="utf-8"?>
<!-- The text values are for the widget gallery. SnapshotWidgetProvider replaces them. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_hero_background">

    <TextView
        android:id="@+id/widget_heading"
        style="@style/WidgetHeading"
        android:drawableLeft="@drawable/ic_daily_pick"
        android:text="@string/daily_pick_title"
        android:textColor="@color/on_hero_secondary" />

    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetTitle"
        android:autoSizeMaxTextSize="22sp"
        android:gravity="bottom"
        android:text="@string/daily_pick_preview_title"
        android:textColor="@color/on_hero" />

    <TextView
        android:id="@+id/widget_subtitle"
        style="@style/WidgetSubtitle"
        android:text="@string/daily_pick_preview_subtitle"
        android:textColor="@color/on_hero_secondary" />

    <LinearLayout
        android:id="@+id/widget_empty_state"
        style="@style/WidgetEmptyState">

        <TextView
            android:id="@+id/widget_empty_message"
            style="@style/WidgetEmptyMessage"
            android:textColor="@color/on_hero"
            android:textSize="15sp" />
    </LinearLayout>
</LinearLayout>
