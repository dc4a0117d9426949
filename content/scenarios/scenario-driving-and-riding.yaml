order: 108
theme: housing
icon: bicycle-outline
itemIds: [wear-seat-belts, fasten-riding-helmet, use-child-car-seat, drive-alert-within-limits, never-drink-and-drive, drowsy-medicine-no-driving, charge-ebike-outdoors, sufficient-third-party-cover]
zh-Hans:
  title: 我每天开车或骑电动车
  intro: 路再熟、再近，也等安全带、头盔和孩子的座椅都扣紧了再起步。喝过酒、正犯困，或吃了致困的感冒药、过敏药，这一趟就改坐车。电动车骑回来停在楼外充电，电池也别拎上楼。
  keywords: [交通安全, 新手司机, 新手上路, 电瓶车, 小电驴, 摩托车, 机车, 电单车, 安全帽, 酒驾, 疲劳驾驶, 开车看手机, 跑高速, 开车接送孩子, 电池在家充电]
en:
  title: I drive or ride an e-bike every day
  intro: Even on a short, familiar trip, fasten every seat belt, helmet and child seat before you set off. Let someone else drive if you have been drinking, feel sleepy or have taken a drowsy cold or allergy medicine. Back home, charge the e-bike outside the building and leave its battery there too.
  keywords: [road safety, new driver, safe driving, commuting, electric scooter, moped, motorbike, motorcycle, drink driving, DUI, driver fatigue, texting while driving, speeding, school run, charging battery indoors]
