order: 38
theme: safety
icon: musical-notes-outline
itemIds: [check-venue-fire-exits, request-venue-price-list, guard-drinks-when-out, leave-when-drugs-appear, stay-clear-of-fights, sexual-consent-law, alcohol-poisoning-first-aid, never-drink-and-drive]
zh-Hans:
  title: 晚上去酒吧、KTV 或密室
  intro: 趁还清醒办好三件事：定下不开车怎么回家，看清安全出口通不通，把价目表拍下来。玩的时候，离开过视线的那杯不再喝，有人掏出毒品或动起手来就走。散场别丢下喝醉的朋友，喊不醒就让他侧躺并打 120。
  keywords: [夜店, 蹦迪, 唱歌, 唱 K, 剧本杀, 酒局, 聚会, 夜生活, 夜蒲, 怕被下药, 酒托, 天价账单, 上头电子烟, 代驾]
en:
  title: I'm off to a bar, karaoke or escape room
  intro: While you are still sober, settle how to get home without driving, check that the fire exit is clear and photograph the price list. Abandon any drink that has been out of your sight, and leave if drugs appear or a fight starts. Never leave a drunk friend behind, and if they cannot be woken, roll them on their side and call 120.
  keywords: [night out, nightclub, clubbing, KTV, pub, party safety, nightlife, murder mystery game, drink spiking, roofied, bar scam, huge bill, offered a vape, designated driver]
