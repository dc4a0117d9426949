order: 33
theme: safety
icon: thunderstorm-outline
itemIds: [basic-disaster-supplies, leave-flooding-underground-spaces, avoid-flooded-roads, escape-flash-flood, shelter-from-lightning, power-outage-heating-safety, heatwave-elder-check-ins, heatstroke-first-aid]
zh-Hans:
  title: 汛期和高温天快到了
  intro: 提前给每人备够 3 天的水和食物；暴雨时绕开积水，别下地库挪车。高温天上午、下午各联系老人一次，确认空调开着。
  keywords: [台风, 暴雨预警, 防汛, 雨季, 梅雨, 内涝, 囤货, 应急包, 防灾包, 极端天气, 三伏天, 防暑, 打风, 豪雨, 打雷]
en:
  title: Storms and heatwaves are on the way
  intro: Store 3 days of food and water each, and stay out of flooded roads and underground car parks in a storm. In a heatwave, check morning and afternoon that older relatives have the air conditioning on.
  keywords: [typhoon, hurricane, rainstorm warning, rainy season, monsoon, flood preparation, emergency kit, go bag, stocking up, extreme weather, hot weather, lightning, blackout, disaster preparedness]
