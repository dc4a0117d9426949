order: 25
itemIds: [cpr-and-aed, infant-cpr]
zh-Hans:
  term: 心肺复苏（CPR）
  definition: 心跳停止时，靠按压胸口和人工呼吸把血液与氧气继续送往大脑的急救方法。对象是叫不醒、又没有正常呼吸的人，偶尔喘一口不算正常呼吸。比如家里有成年人这样倒下，就开免提打 120，同时在胸口正中每秒按约 2 下，深 5–6 厘米，直到急救人员接手。救孩子还应配合吹气，未满 1 岁的婴儿另有手法。
  aliases: [心肺复苏]
  keywords: [胸外按压, 心脏按压, 心外压, 口对口, 心肺复苏术, 心脏复苏, 急救培训, CPR]
en:
  term: Cardiopulmonary resuscitation (CPR)
  definition: CPR (心肺复苏) uses chest compressions and rescue breaths to keep blood and oxygen reaching the brain after the heart stops. It is for someone who will not wake and is not breathing normally, and occasional gasps are not normal breathing. If an adult collapses like this at home, call 120 on speaker and push the centre of the chest down 5–6 cm, about twice a second, until the crew takes over. Children should have breaths as well, and babies under 1 need a different technique.
  aliases: [CPR]
  keywords: [mouth to mouth, kiss of life, hands-only, heart massage, basic life support, BLS, first aid course]
