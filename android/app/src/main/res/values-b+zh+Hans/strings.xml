<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">锦囊</string>
    <string name="emergency_shortcut">急救</string>
    <string name="daily_pick_title">今日一条</string>
    <string name="daily_pick_description">每天一条实用的生活建议。</string>
    <string name="daily_pick_empty">打开锦囊，查看今日一条</string>
    <string name="daily_pick_preview_title">家里装上烟雾和一氧化碳报警器</string>
    <string name="daily_pick_preview_subtitle">居家安全</string>
    <string name="next_step_title">我的下一步</string>
    <string name="next_step_description">清单里的下一项行动和提醒时间。</string>
    <string name="next_step_empty">暂无待办</string>
    <string name="next_step_preview_title">签租约前先验房东</string>
    <string name="next_step_preview_subtitle">1月8日 18:00</string>
    <string name="recent_view_title">最近看过</string>
    <string name="recent_view_description">回到上次看的内容。</string>
    <string name="recent_view_empty">还没有浏览记录</string>
    <string name="recent_view_preview_title">押金怎么退，签字前写清</string>
    <string name="recent_view_preview_subtitle">租房</string>
</resources>
