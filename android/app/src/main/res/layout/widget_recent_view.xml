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
        android:drawableLeft="@drawable/ic_recent_view"
        android:text="@string/recent_view_title" />

    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetTitle"
        android:text="@string/recent_view_preview_title" />

    <TextView
        android:id="@+id/widget_subtitle"
        style="@style/WidgetSubtitle"
        android:text="@string/recent_view_preview_subtitle" />

    <LinearLayout
        android:id="@+id/widget_empty_state"
        style="@style/WidgetEmptyState">

        <ImageView
            style="@style/WidgetEmptyIcon"
            android:src="@drawable/ic_recent_view_empty" />

        <TextView
            android:id="@+id/widget_empty_message"
            style="@style/WidgetEmptyMessage" />
    </LinearLayout>
</LinearLayout>
