order: 35
theme: safety
icon: boat-outline
itemIds: [supervise-children-near-water, wear-sports-helmet, check-ice-thickness, drowning-rescue-from-shore, child-concussion-care, immobilize-suspected-fracture, save-knocked-out-tooth]
zh-Hans:
  title: 要去滑雪、玩冰或玩水
  intro: 尽量选有人管理的场地，上雪道戴头盔，上船穿救生衣，孩子在水边时始终有一个大人盯着。撞了头以后头痛、发懵的，当天就不再玩，并请医生看过。要是反复呕吐、越来越困或头痛加重，立即送急诊。
  keywords: [溜冰, 滑野冰, 单板, 双板, 护具, 游泳, 野泳, 漂流, 划船, 桨板, 去海边, 戏水, 防溺水, 脑震荡]
en:
  title: We're off to the snow, ice or water
  intro: Choose a supervised venue where you can, wear a helmet on the slopes and a life jacket on a boat, and have one adult watching children the whole time they are near water. Anyone with a headache or a dazed feeling after a knock to the head stops for the day and sees a doctor. Repeated vomiting, growing drowsiness or a worsening headache needs emergency care at once.
  keywords: [skiing, snowboarding, skating, frozen lake, sledging, wild swimming, rafting, kayaking, paddleboard, beach trip, swimming pool, life vest, water safety, concussion]
