order: 134
theme: law
icon: help-circle-outline
itemIds: [avoid-rumors-and-insults, leash-and-register-dogs, never-drink-and-drive, return-found-property, card-games-versus-gambling, avoid-sharing-pirated-content, avoid-promotion-abuse, no-covert-filming, register-drones-check-airspace, avoid-restricted-weapons, no-fires-in-forests, avoid-protected-wildlife-trade]
zh-Hans:
  title: 这种小事也违法吗
  intro: 车里放把弹簧刀、在山上烧纸、挖两棵野兰花，都可能换来罚款、拘留甚至案底。别以为大家都这样就没事，动手前先看清界线。
  keywords: [犯法吗, 会不会坐牢, 会被拘留吗, 留案底, 打麻将算赌博吗, 捡到手机不还, 遛狗不牵绳, 酒后挪车, 薅羊毛, 分享网盘资源, 无人机黑飞, 带刀防身, 法律常识, 触法]
en:
  title: Could something this small be illegal?
  intro: A flick knife in the car, paper offerings burnt on a hillside or two wild orchids dug up can bring a fine, detention or a criminal record. Check the rule before you act, even if everyone does it.
  keywords: [is it legal, against the law, can I go to jail, will I get in trouble, minor offence, misdemeanor, mahjong for money, found a phone, dog off leash, sharing movies, coupon abuse, flying a drone, carry a knife, DUI]
