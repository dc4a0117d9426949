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
  intro: 门窗一关，烧煤、烧炭、烧气都可能让一氧化碳积在屋里，所以点火之前先装好一氧化碳报警器，老家父母那里也装一个。跟全家说定：它一响，或者待在屋里就头疼恶心，先到室外再打 120。遇上停电，宁可多盖被子，也不把炭盆和发电机搬进来。
  keywords: [过冬, 供暖, 烤火, 煤炉, 蜂窝煤, 烧炕, 壁挂炉, 围炉煮茶, 预防煤气中毒, 瓦斯暖炉, 没有暖气, 寒潮, 农村取暖, 喝酒泡温泉]
en:
  title: We are about to heat the house
  intro: With the windows shut, burning coal, charcoal or gas can fill a room with carbon monoxide, so fit a carbon monoxide alarm before you light anything, at your parents' home too. Agree that if it sounds, or being indoors brings on headache and nausea, everyone goes outside and then calls 120. In a power cut, pile on blankets and leave the charcoal burner and generator outdoors.
  keywords: [winter, cold snap, keeping warm, coal stove, wood burner, gas heater, boiler, furnace, kang, CO detector, no central heating, power outage, brazier, hot spring after drinking]
