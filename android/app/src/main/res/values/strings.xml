<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Pocketwise</string>
    <string name="emergency_shortcut">Emergency</string>
    <string name="daily_pick_title">Tip of the day</string>
    <string name="daily_pick_description">One piece of practical advice every day.</string>
    <string name="daily_pick_empty">Open Pocketwise for today\'s tip</string>
    <string name="daily_pick_preview_title">Fit smoke and carbon monoxide alarms</string>
    <string name="daily_pick_preview_subtitle">Home safety</string>
    <string name="next_step_title">My next step</string>
    <string name="next_step_description">The next action on your list and its reminder.</string>
    <string name="next_step_empty">No current step</string>
    <string name="next_step_preview_title">Check who owns the home</string>
    <string name="next_step_preview_subtitle">8 Jan, 18:00</string>
    <string name="recent_view_title">Recently viewed</string>
    <string name="recent_view_description">Go back to what you read last.</string>
    <string name="recent_view_empty">Nothing viewed yet</string>
    <string name="recent_view_preview_title">Put the deposit terms in the lease</string>
    <string name="recent_view_preview_subtitle">Renting</string>
</resources>
