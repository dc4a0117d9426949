order: 35
theme: safety
icon: boat-outline
itemIds: [supervise-children-near-water, wear-sports-helmet, check-ice-thickness, drowning-rescue-from-shore, child-concussion-care, immobilize-suspected-fracture, save-knocked-out-tooth]
zh-Hans:
  title: 要去滑雪、玩冰或玩水
  intro: 滑雪戴头盔，上船穿救生衣，孩子在水边要一直盯着。撞头后不舒服就停下就医；反复呕吐、越来越困或头痛加重，立即去急诊。
  keywords: [溜冰, 滑野冰, 单板, 双板, 护具, 游泳, 野泳, 漂流, 划船, 桨板, 去海边, 戏水, 防溺水, 脑震荡]
en:
  title: We're off to the snow, ice or water
  intro: Wear a helmet on snow and a life jacket on boats, and watch children near water. If unwell after a knock to the head, stop and see a doctor, at once for repeated vomiting, drowsiness or worsening headache.
  keywords: [skiing, snowboarding, skating, frozen lake, sledging, wild swimming, rafting, kayaking, paddleboard, beach trip, swimming pool, life vest, water safety, concussion]
