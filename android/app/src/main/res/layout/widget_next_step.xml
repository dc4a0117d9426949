<?xml version="1.0" encoding="utf-8"?>
<!-- The text values are for the widget gallery. SnapshotWidgetProvider replaces them. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <TextView
        android:id="@+id/widget_heading"
        style="@style/WidgetHeading"
        android:drawableLeft="@drawable/ic_next_step"
        android:text="@string/next_step_title" />

    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetTitle"
        android:text="@string/next_step_preview_title" />

    <TextView
        android:id="@+id/widget_subtitle"
        style="@style/WidgetBadge"
        android:text="@string/next_step_preview_subtitle" />

    <LinearLayout
        android:id="@+id/widget_empty_state"
        style="@style/WidgetEmptyState">

        <ImageView
            style="@style/WidgetEmptyIcon"
            android:src="@drawable/ic_next_step_empty" />

        <TextView
            android:id="@+id/widget_empty_message"
            style="@style/WidgetEmptyMessage" />
    </LinearLayout>
</LinearLayout>
