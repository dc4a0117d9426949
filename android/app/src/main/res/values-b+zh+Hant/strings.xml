<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">錦囊</string>
    <string name="emergency_shortcut">急救</string>
    <string name="daily_pick_title">今日一條</string>
    <string name="daily_pick_description">每天一條實用的生活建議。</string>
    <string name="daily_pick_empty">開啟錦囊，查看今日一條</string>
    <string name="daily_pick_preview_title">家裡裝上煙霧和一氧化碳警報器</string>
    <string name="daily_pick_preview_subtitle">居家安全</string>
    <string name="next_step_title">我的下一步</string>
    <string name="next_step_description">清單裡的下一項行動和提醒時間。</string>
    <string name="next_step_empty">暫無待辦</string>
    <string name="next_step_preview_title">簽租約前先查證房東</string>
    <string name="next_step_preview_subtitle">1月8日 18:00</string>
    <string name="recent_view_title">最近看過</string>
    <string name="recent_view_description">回到上次看的內容。</string>
    <string name="recent_view_empty">還沒有瀏覽記錄</string>
    <string name="recent_view_preview_title">押金怎麼退，簽字前寫清</string>
    <string name="recent_view_preview_subtitle">租房</string>
</resources>
