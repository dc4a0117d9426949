order: 108
theme: housing
icon: bicycle-outline
itemIds: [wear-seat-belts, fasten-riding-helmet, use-child-car-seat, drive-alert-within-limits, never-drink-and-drive, drowsy-medicine-no-driving, charge-ebike-outdoors, sufficient-third-party-cover]
zh-Hans:
  title: 我每天开车或骑电动车
  intro: 路再近，也扣好安全带、头盔和儿童座椅再起步。喝过酒、正犯困，或吃了致困的感冒药、过敏药，就别开也别骑。
  keywords: [交通安全, 新手司机, 新手上路, 电瓶车, 小电驴, 摩托车, 机车, 电单车, 安全帽, 酒驾, 疲劳驾驶, 开车看手机, 跑高速, 开车接送孩子, 电池在家充电]
en:
  title: I drive or ride an e-bike every day
  intro: However short the trip, fasten every seat belt, helmet and child seat first. Do not drive or ride if you have been drinking, feel sleepy or have taken cold or allergy medicine that causes drowsiness.
  keywords: [road safety, new driver, safe driving, commuting, electric scooter, moped, motorbike, motorcycle, drink driving, DUI, driver fatigue, texting while driving, speeding, school run, charging battery indoors]
