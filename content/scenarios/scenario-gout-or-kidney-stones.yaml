order: 49
theme: health
icon: footsteps-outline
itemIds: [kidney-disease-painkiller-caution, ibuprofen-bleeding-risk, gout-urate-lowering-treatment, prevent-kidney-stone-recurrence, avoid-gout-food-triggers, drink-less-alcohol, cut-sugary-drinks]
links:
  - url: https://www.bsuh.nhs.uk/documents/kidney-stones-ed-leaflet/
    label: { zh-Hans: 英国 NHS：肾结石何时需要紧急就医（英文）, en: 'NHS: when kidney stones need urgent care' }
zh-Hans:
  title: 痛风或肾结石又犯了
  intro: 正疼的时候先看医生，别靠加倍吃止痛药或猛灌水硬扛。疼过去不等于病好了，想少犯，功夫要下在不疼的日子里。
  steps:
    - command: 这一次发作，交给医生
      detail: 关节红肿剧痛要及时就诊，原来在吃的降尿酸药不要停。结石痛得受不了、发烧或尿不出来，有一样就去急诊。
    - command: 吃止痛药前，先报病史
      detail: 肾不好、胃出过血、年满 60 岁，或在用抗凝药、激素、降压药的，布洛芬和双氯芬酸这类药都要问过医生再吃。
    - command: 痛风：商量长期降尿酸
      detail: 一年犯 2 次以上或长了痛风石，光忌口不够，要靠药把血尿酸保持在 360 µmol/L 以下。用别嘌醇之前，先问过敏基因检测。
    - command: 痛风：酒和荤菜一起减
      detail: 哪种酒都可能诱发，肉和海鲜看的是总量。聚餐时少夹几筷子，杯里换成水。
    - command: 结石：查成分，平时喝够水
      detail: 排出或取出的石头请医生化验。缓解后每天喝 2.5–3 升水、少放盐，奶不用戒；被要求限水的人先问医生。
  keywords: [痛风发作, 大脚趾疼, 脚肿痛, 高尿酸, 嘌呤, 痛风不能吃什么, 非布司他, 秋水仙碱, 肾绞痛, 尿路结石, 输尿管结石, 肾石, 排石, 结石复发]
en:
  title: My gout or kidney stones are back
  intro: See a doctor while it hurts, and do not try to get through on extra painkillers or by forcing down water. The end of the pain is not the end of the condition. Fewer attacks come from what you do between them.
  steps:
    - command: Get this attack treated
      detail: Have a red, swollen, very painful joint seen promptly, and carry on with any urate-lowering tablets you already take. With a stone, go to the emergency department if the pain is unbearable, you have a fever or you cannot pass urine.
    - command: Give your history before taking painkillers
      detail: Ask a doctor before using ibuprofen, diclofenac or similar drugs if you have kidney trouble, have had a stomach bleed or are 60 or over. The same goes if you take anticoagulants, steroids or blood pressure tablets.
    - command: "Gout: discuss long-term treatment"
      detail: With 2 or more attacks a year, or lumps of urate (tophi), diet is not enough and medicine should hold blood urate below 360 µmol/L. Before starting allopurinol, ask about the gene test for severe reactions.
    - command: "Gout: cut back on drink and meat"
      detail: Any kind of alcohol can set it off, and with meat and seafood it is the total that counts. At a banquet, take small helpings and fill your glass with water.
    - command: "Stones: have one analysed and drink enough"
      detail: Give the doctor any stone that is passed or removed. Once it settles, drink 2.5–3 litres a day, use less salt and keep the milk, though anyone on a fluid restriction must check with their doctor.
  keywords: [gout flare, big toe pain, swollen foot, high uric acid, purines, what not to eat with gout, febuxostat, colchicine, renal colic, flank pain, passing a stone, ureteric stone, urinary stones, keeps coming back]
