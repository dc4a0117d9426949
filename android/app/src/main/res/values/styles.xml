<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="WidgetCard">
        <item name="android:background">@drawable/widget_background</item>
        <item name="android:orientation">vertical</item>
        <item name="android:padding">14dp</item>
    </style>

    <style name="WidgetSubtitle">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/tertiary</item>
        <item name="android:textSize">13sp</item>
    </style>

    <style name="WidgetHeading" parent="@style/WidgetSubtitle">
        <item name="android:drawablePadding">6dp</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:textColor">@color/primary</item>
    </style>

    <style name="WidgetBadge" parent="@style/WidgetSubtitle">
        <item name="android:background">@drawable/widget_badge_background</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:textColor">@color/warning</item>
        <item name="android:textSize">12sp</item>
    </style>

    <!-- Android 7 has no automatic text sizing and uses textSize. -->
    <style name="WidgetTitle">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">0dp</item>
        <item name="android:layout_marginTop">4dp</item>
        <item name="android:layout_marginBottom">4dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:autoSizeMaxTextSize">17sp</item>
        <item name="android:autoSizeMinTextSize">12sp</item>
        <item name="android:autoSizeTextType">uniform</item>
        <item name="android:ellipsize">end</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:maxLines">5</item>
        <item name="android:textColor">@color/foreground</item>
        <item name="android:textSize">15sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetEmptyState">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:gravity">bottom</item>
        <item name="android:orientation">vertical</item>
        <item name="android:visibility">gone</item>
    </style>

    <style name="WidgetEmptyIcon">
        <item name="android:layout_width">44dp</item>
        <item name="android:layout_height">0dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:importantForAccessibility">no</item>
    </style>

    <style name="WidgetEmptyMessage" parent="@style/WidgetSubtitle">
        <item name="android:maxLines">3</item>
    </style>
</resources>
