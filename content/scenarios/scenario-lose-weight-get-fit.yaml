order: 54
theme: health
icon: barbell-outline
itemIds: [maintain-healthy-weight, cut-sugary-drinks, walk-every-day, weekly-strength-training, break-up-sitting, short-vigorous-activity, play-racket-sports, choose-sustainable-meal-times, avoid-crash-diets, avoid-rapid-slimming-products, weight-loss-drug-prescription, fitness-tracker-weight-myth]
zh-Hans:
  title: 想减肥，也想动起来
  intro: 先算 BMI，超重再减，从停掉甜饮料、多走路做起。别靠挨饿、催吐或号称包瘦的产品，想打减肥针先找医生评估。
  keywords: [瘦身, 减脂, 减重, 太胖了, 肚子大, 瘦不下来, 反弹, 节食, 轻断食, 168 断食, 司美格鲁肽, 瘦瘦针, 健身入门, 没时间运动, 肚子上肉多, 肚腩]
en:
  title: I want to lose weight and get moving
  intro: Check your BMI first, and if it is high, start by dropping sweet drinks and walking more. Avoid starving, vomiting and miracle slimming products, and see a doctor before any weight-loss injection.
  keywords: [overweight, obese, belly fat, fat loss, dieting, get fit, start exercising, beginner workout, no time for the gym, intermittent fasting, yo-yo diet, semaglutide, Ozempic, diet pills]
