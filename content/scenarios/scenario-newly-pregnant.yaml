order: 116
theme: family
icon: flower-outline
isSensitive: true
itemIds: [folic-acid-before-pregnancy, no-smoking-drinking-pregnant, maternal-warning-signs, smoke-free-home-car, pregnancy-food-safety, cat-care-in-pregnancy, register-for-prenatal-care, prenatal-infection-tests, pregnancy-job-protection, preeclampsia-aspirin-prevention, avoid-ibuprofen-in-pregnancy, gestational-diabetes-screening]
schedule:
  anchorLabel: { zh-Hans: 预产期, en: Your due date }
  offsets:
    - { itemId: folic-acid-before-pregnancy, offsetDays: -245 }
    - { itemId: no-smoking-drinking-pregnant, offsetDays: -245 }
    - { itemId: maternal-warning-signs, offsetDays: -244 }
    - { itemId: smoke-free-home-car, offsetDays: -242 }
    - { itemId: pregnancy-food-safety, offsetDays: -240 }
    - { itemId: cat-care-in-pregnancy, offsetDays: -238 }
    - { itemId: register-for-prenatal-care, offsetDays: -224 }
    - { itemId: prenatal-infection-tests, offsetDays: -224 }
    - { itemId: pregnancy-job-protection, offsetDays: -210 }
    - { itemId: preeclampsia-aspirin-prevention, offsetDays: -196 }
    - { itemId: avoid-ibuprofen-in-pregnancy, offsetDays: -161 }
    - { itemId: gestational-diabetes-screening, offsetDays: -112 }
zh-Hans:
  title: 我怀孕了，该做些什么
  intro: 今天就吃上叶酸、停掉烟酒，孕 13 周前到社区建册产检。有出血、腹部剧痛、头痛不退、喘不上气等情况，立刻去医院。
  keywords: [刚怀孕, 两道杠, 验孕棒, 有喜了, 有了 BB, 孕早期, 孕妇注意事项, 建档, 建卡, 产检时间表, 妈妈手册, 孕妇不能吃什么, 怀孕养猫, 孕期吃药, 糖耐]
en:
  title: I'm pregnant. What now?
  intro: Start folic acid, stop smoking and drinking, and register for antenatal care (建册) before week 13. Go to hospital at once for signs such as bleeding, severe belly pain, a lasting headache or breathlessness.
  keywords: [just found out, positive pregnancy test, two lines, expecting, first trimester, early pregnancy, antenatal appointments, prenatal care, booking appointment, pregnancy checklist, foods to avoid, pregnant with a cat, painkillers when pregnant, glucose test, mum to be]
