order: 119
theme: family
icon: medkit-outline
phoneNumbers: ['120']
itemIds: [young-infant-fever-emergency, child-sudden-severe-pain, child-fever-medicine-safety, avoid-double-paracetamol, avoid-toddler-cold-medicine, no-antibiotics-for-colds, oral-rehydration-for-diarrhea]
zh-Hans:
  title: 孩子发烧、咳嗽或肚子疼
  intro: 孩子叫不醒、呼吸困难或抽搐，直接打 120。没有这些情况，也先看要不要去急诊，再考虑喂药。
  steps:
    - command: 这些情况现在就去急诊
      detail: 不满 3 个月烧到 38 ℃；肚子或阴囊突然剧痛，或越来越痛；喝不进水、明显脱水、便血或精神很差。有一条就走，不等天亮。
    - command: 退烧药问过再喂
      detail: 把年龄和体重告诉医生或药师，用这瓶药自带的量具量取。不要用阿司匹林、安乃近或尼美舒利。
    - command: 别再加一份感冒药
      detail: 不少感冒冲剂也含对乙酰氨基酚，叠着吃会伤肝，已经喂超量的，没有症状也立刻去急诊。不满 2 岁，感冒药和止咳药都不要自己给。
    - command: 拉肚子就喂口服补液盐
      detail: 严格按说明兑水，不拿果汁、汽水代替。5 岁以下不吃止泻药。
    - command: 不见好转，带上药盒去看
      detail: 告诉医生病了几天、烧到多少度、几点喂过什么。用不用抗生素由医生定，普通感冒吃它没有用。
  keywords: [宝宝发烧, 小孩发热, 高烧不退, 半夜发烧, 孩子生病, 小朋友感冒, 孩子流鼻涕, 宝宝拉肚子, 孩子上吐下泻, 小儿腹痛, BB 肚屙, 美林, 泰诺林, 儿童退烧药, 要不要看儿科]
en:
  title: My child has a fever, cough or tummy ache
  intro: Call 120 if your child will not wake, is struggling to breathe or is having a fit. Otherwise, check whether they need hospital now before you reach for any medicine.
  steps:
    - command: Go to hospital now for any of these
      detail: A temperature of 38 °C or more in a baby under 3 months; sudden severe or worsening pain in the tummy or scrotum; being unable to drink, clear dehydration, bloody stools or marked listlessness. One is enough, even at night.
    - command: Ask before giving fever medicine
      detail: Tell a doctor or pharmacist your child's age and weight, and measure with the dropper or cup from that bottle. Do not use aspirin, metamizole (安乃近) or nimesulide (尼美舒利).
    - command: Do not add a cold remedy on top
      detail: Many also contain paracetamol (对乙酰氨基酚) and doubling up harms the liver, so go to hospital at once if you have given too much, even without symptoms. Give a child under 2 no cold or cough medicine without medical advice.
    - command: Give rehydration salts for diarrhoea
      detail: Mix the salts (口服补液盐) exactly as directed, and do not substitute juice or fizzy drinks. Children under 5 should not have anti-diarrhoea medicine.
    - command: If they are no better, see a doctor
      detail: Bring the medicine boxes, and say how long it has lasted, how high the fever went and what you gave when. Leave antibiotics to the doctor, as they do nothing for a common cold.
  keywords: [sick kid, poorly child, toddler fever, high temperature, fever won't go down, child runny nose, stomach ache, child vomiting, child diarrhea, Calpol, children's Tylenol, children's ibuprofen, cough syrup, paediatrician, pediatrician]
