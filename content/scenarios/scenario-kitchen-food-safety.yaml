order: 36
theme: safety
icon: restaurant-outline
itemIds: [soaked-fungus-noodle-safety, avoid-wild-mushrooms, discard-moldy-food, store-leftovers-safely, avoid-raw-freshwater-fish, buy-licensed-cooking-oil, run-range-hood, oral-rehydration-for-diarrhea]
zh-Hans:
  title: 在家做饭，怎样吃才安全
  intro: 野蘑菇、发霉的粮食、隔天的湿米粉和泡过夜的木耳，煮透也可能有毒。吃后呕吐或头晕就打 120；吃了野蘑菇，没症状也马上就医。
  keywords: [隔夜菜, 隔夜饭, 能放几天, 还能吃吗, 食品安全, 食安, 预防食物中毒, 米酵菌酸, 黄曲霉, 长毛了, 肉怎么解冻, 鱼生, 土榨油, 油烟, 剩饭剩菜]
en:
  title: How do I cook and store food safely?
  intro: Cooking will not make wild mushrooms, mouldy grain, day-old fresh rice noodles or wood ear soaked overnight safe. Call 120 if they cause vomiting or dizziness; after wild mushrooms, get care at once even if well.
  keywords: [is it still safe to eat, gone off, spoiled food, moldy, reheating rice, how long in the refrigerator, food hygiene, prevent food poisoning, bongkrekic acid, aflatoxin, defrosting meat, raw fish, kitchen fumes, black fungus, leftovers]
