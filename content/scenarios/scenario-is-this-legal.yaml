order: 134
theme: law
icon: help-circle-outline
itemIds: [avoid-rumors-and-insults, leash-and-register-dogs, never-drink-and-drive, return-found-property, card-games-versus-gambling, avoid-sharing-pirated-content, avoid-promotion-abuse, no-covert-filming, register-drones-check-airspace, avoid-restricted-weapons, no-fires-in-forests, avoid-protected-wildlife-trade]
zh-Hans:
  title: 这种小事也违法吗
  intro: 车里放把弹簧刀、上坟烧几张纸、从山上挖两棵兰花，都可能换来罚款、拘留甚至案底。“大家都这样”和“我没赚钱”未必能让你免责。动手之前，在下面找到对应的那件事，看清界线在哪里；养犬、赌资和防火期还要查本地规定。
  keywords: [犯法吗, 会不会坐牢, 会被拘留吗, 留案底, 打麻将算赌博吗, 捡到手机不还, 遛狗不牵绳, 酒后挪车, 薅羊毛, 分享网盘资源, 无人机黑飞, 带刀防身, 法律常识, 触法]
en:
  title: Could something this small be illegal?
  intro: A flick knife in the car, paper offerings burnt at a hillside grave or two wild orchids dug up can bring a fine, detention or a criminal record. It may not help that everyone does it or that you made no money. Find your case below before you act, and check local rules on dogs, card stakes and fire seasons.
  keywords: [is it legal, against the law, can I go to jail, will I get in trouble, minor offence, misdemeanor, mahjong for money, found a phone, dog off leash, sharing movies, coupon abuse, flying a drone, carry a knife, DUI]
