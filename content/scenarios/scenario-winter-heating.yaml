order: 32
theme: safety
icon: bonfire-outline
itemIds: [smoke-and-co-alarms, replace-gas-hoses, switch-to-clean-fuel, home-fire-kit, escape-carbon-monoxide, power-outage-heating-safety, no-sauna-after-alcohol]
schedule:
  anchorLabel: { zh-Hans: 开始取暖的日子, en: The day you start heating }
  offsets:
    - { itemId: switch-to-clean-fuel, offsetDays: -30 }
    - { itemId: smoke-and-co-alarms, offsetDays: -14 }
    - { itemId: replace-gas-hoses, offsetDays: -10 }
    - { itemId: home-fire-kit, offsetDays: -7 }
    - { itemId: escape-carbon-monoxide, offsetDays: -1 }
zh-Hans:
  title: 天冷了，家里要取暖
  intro: 屋里烧煤、烧气，先装一氧化碳报警器；炭盆和发电机不能进屋。报警器一响，或有人头疼恶心，全家先到室外再打 120。
  keywords: [过冬, 供暖, 烤火, 煤炉, 蜂窝煤, 烧炕, 壁挂炉, 围炉煮茶, 预防煤气中毒, 瓦斯暖炉, 没有暖气, 寒潮, 农村取暖, 喝酒泡温泉, 停电取暖]
en:
  title: We are about to heat the house
  intro: Fit a carbon monoxide alarm before burning coal or gas, and never use charcoal or a generator indoors. If the alarm sounds, or anyone has a headache and feels sick, get everyone outside and call 120.
  keywords: [winter, cold snap, keeping warm, coal stove, wood burner, gas heater, boiler, furnace, kang, CO detector, no central heating, power outage, brazier, hot spring after drinking]
