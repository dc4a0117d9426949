order: 53
theme: health
icon: leaf-outline
itemIds: [cut-sugary-drinks, limit-processed-meat, eat-fruit-and-vegetables, swap-in-whole-grains, switch-low-sodium-salt, cook-with-vegetable-oil, limit-ultra-processed-food, replace-some-red-meat, daily-handful-of-nuts, daily-milk-or-yogurt, eggs-in-moderation, choose-labeled-food]
zh-Hans:
  title: 想吃得健康一点
  intro: 不用推翻整张菜单，从天天吃的东西里一次换一样。先把甜饮料换成水、香肠火腿换成鸡蛋豆腐，再添蔬菜和粗粮。
  keywords: [健康饮食, 吃什么好, 营养均衡, 膳食指南, 一日三餐, 食谱, 清淡, 少油少盐, 戒糖, 戒奶茶, 天天吃外卖, 垃圾食品, 杂粮, 添加剂, 低钠盐]
en:
  title: I want to eat better
  intro: You do not need a new menu, only one swap at a time among the things you have every day. Trade sweet drinks for water and sausages or ham for eggs or tofu, then add vegetables and whole grains.
  keywords: [healthy diet, healthy eating, nutrition, balanced meals, what should I eat, meal plan, five a day, less sugar, soda, bubble tea, junk food, too many takeaways, more fibre, additives, less salt]
