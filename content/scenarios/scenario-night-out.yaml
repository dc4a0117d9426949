order: 38
theme: safety
icon: musical-notes-outline
itemIds: [check-venue-fire-exits, request-venue-price-list, guard-drinks-when-out, leave-when-drugs-appear, stay-clear-of-fights, sexual-consent-law, alcohol-poisoning-first-aid, never-drink-and-drive]
zh-Hans:
  title: 晚上去酒吧、KTV 或密室
  intro: 先定好不开车怎么回家，进门看清安全出口，离开过视线的饮料别再喝。别丢下喝醉的朋友，喊不醒就让他侧躺并打 120。
  keywords: [夜店, 蹦迪, 唱歌, 唱 K, 剧本杀, 酒局, 聚会, 夜生活, 夜蒲, 怕被下药, 酒托, 天价账单, 上头电子烟, 代驾]
en:
  title: I'm off to a bar, karaoke or escape room
  intro: Plan a way home without driving, find the fire exit and abandon any drink that has left your sight. Stay with a drunk friend, and if they cannot be woken, roll them on their side and call 120.
  keywords: [night out, nightclub, clubbing, KTV, pub, party safety, nightlife, murder mystery game, drink spiking, roofied, bar scam, huge bill, offered a vape, designated driver]
