order: 54
theme: health
icon: barbell-outline
itemIds: [maintain-healthy-weight, cut-sugary-drinks, walk-every-day, weekly-strength-training, break-up-sitting, short-vigorous-activity, play-racket-sports, choose-sustainable-meal-times, avoid-crash-diets, avoid-rapid-slimming-products, weight-loss-drug-prescription, fitness-tracker-weight-myth]
zh-Hans:
  title: 想减肥，也想动起来
  intro: 先算 BMI，体重本来就合适的，只管动起来，不必再瘦。要减就选明年还做得下去的办法：停掉甜饮料，步数慢慢加到每天 7000–8000，一周练两回力量。挨饿、催吐和包瘦的咖啡糖果都会伤身，想用减肥针也得先过医生这一关。
  keywords: [瘦身, 减脂, 减重, 太胖了, 肚子大, 瘦不下来, 反弹, 节食, 轻断食, 168 断食, 司美格鲁肽, 瘦瘦针, 健身入门, 没时间运动]
en:
  title: I want to lose weight and get moving
  intro: "Work out your BMI first, because if your weight is already healthy you only need the exercise. Otherwise choose changes you could still keep up next year: no sweet drinks, a gradual climb to 7,000–8,000 steps a day and strength work twice a week. Starving, vomiting and miracle slimming coffees or sweets do harm, and weight-loss injections need a doctor's assessment."
  keywords: [overweight, obese, belly fat, fat loss, dieting, get fit, start exercising, beginner workout, no time for the gym, intermittent fasting, yo-yo diet, semaglutide, Ozempic, diet pills]
