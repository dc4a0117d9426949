order: 36
theme: safety
icon: restaurant-outline
itemIds: [soaked-fungus-noodle-safety, avoid-wild-mushrooms, discard-moldy-food, store-leftovers-safely, avoid-raw-freshwater-fish, buy-licensed-cooking-oil, run-range-hood, oral-rehydration-for-diarrhea]
zh-Hans:
  title: 在家做饭，怎样吃才安全
  intro: 有些毒素不怕煮，所以泡过夜的木耳、隔天的湿米粉、发霉的粮食和野蘑菇，都只能扔。普通的剩饭剩菜可以留，做好后 2 小时内放进冰箱，再吃时热透。误吃了野蘑菇要马上就医；吃过木耳、湿米粉后呕吐或头晕，别当成普通的闹肚子，打 120。
  keywords: [隔夜菜, 隔夜饭, 能放几天, 还能吃吗, 食品安全, 食安, 预防食物中毒, 米酵菌酸, 黄曲霉, 长毛了, 肉怎么解冻, 鱼生, 土榨油, 油烟]
en:
  title: How do I cook and store food safely?
  intro: Some toxins survive cooking, so wood ear soaked overnight, yesterday's fresh rice noodles, mouldy grain and wild mushrooms all belong in the bin. Ordinary leftovers can be kept if they reach the fridge within 2 hours of cooking and are reheated right through. Go to hospital at once after eating wild mushrooms, and call 120 for vomiting or dizziness after wood ear or fresh rice noodles.
  keywords: [is it still safe to eat, gone off, spoiled food, moldy, reheating rice, how long in the refrigerator, food hygiene, prevent food poisoning, bongkrekic acid, aflatoxin, defrosting meat, raw fish, kitchen fumes, black fungus]
