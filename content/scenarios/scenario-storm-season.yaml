order: 33
theme: safety
icon: thunderstorm-outline
itemIds: [basic-disaster-supplies, leave-flooding-underground-spaces, avoid-flooded-roads, escape-flash-flood, shelter-from-lightning, power-outage-heating-safety, heatwave-elder-check-ins, heatstroke-first-aid]
zh-Hans:
  title: 汛期和高温天快到了
  intro: 趁天气还好，把全家 3 天的水和干粮、手电备齐。比物资更要紧的是事先讲好的规矩：路面淹了就绕行，车库进水不去救车，打雷就回屋。热浪那几天，上午、下午各给老人打一个电话，问问空调开了没有。
  keywords: [台风, 暴雨预警, 防汛, 雨季, 梅雨, 内涝, 囤货, 应急包, 防灾包, 极端天气, 三伏天, 防暑, 打风, 豪雨]
en:
  title: Storms and heatwaves are on the way
  intro: "While the weather holds, put by a torch and 3 days of food and water for everyone. A few agreed rules matter more than the supplies: go round a flooded road, leave the car if the garage is taking water, and head indoors at the sound of thunder. In a heatwave, ring older relatives every morning and afternoon and ask whether the air conditioning is on."
  keywords: [typhoon, hurricane, rainstorm warning, rainy season, monsoon, flood preparation, emergency kit, go bag, stocking up, extreme weather, hot weather, lightning, blackout, disaster preparedness]
