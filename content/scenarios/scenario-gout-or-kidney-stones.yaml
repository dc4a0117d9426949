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
      detail: 关节红肿剧痛要及时就诊，同时发烧的去急诊。有结石的人，腰腹剧痛、发烧或尿不出来，有一样就去急诊。
    - command: 降尿酸药照吃，但要当心过敏
      detail: 原来在吃的降尿酸药，别因为发作就停。但吃别嘌醇期间一出皮疹或发烧，就要停药并立即就医，这种反应可能致命。
    - command: 吃止痛药前，先报病史
      detail: 肾不好、有过胃溃疡或胃出血、年满 60 岁或已怀孕的，布洛芬和双氯芬酸这类药要问过医生再吃。在用抗凝药、激素或降压药的也一样。
    - command: 痛风：商量长期降尿酸
      detail: 一年至少犯 2 次、长了痛风石或骨质受损的，要靠药把血尿酸保持在 360 µmol/L 以下。用别嘌醇前先问过敏基因检测；有肾结石、肾病或心脑血管病的要告诉医生，有些药不宜用。
    - command: 痛风：酒和荤菜一起减
      detail: 哪种酒都可能诱发，肉和海鲜看的是总量。聚餐时少夹几筷子，杯里换成水，不过忌口代替不了吃药。
    - command: 结石：查成分，平时喝够水
      detail: 排出或取出的石头请医生化验。缓解后，成人每天喝 2.5–3 升水、少放盐，奶不用戒；被要求限水的人先问医生。
  keywords: [痛风发作, 大脚趾疼, 脚肿痛, 高尿酸, 嘌呤, 痛风不能吃什么, 非布司他, 秋水仙碱, 肾绞痛, 尿路结石, 输尿管结石, 肾石, 排石, 结石复发, 苯溴马隆]
en:
  title: My gout or kidney stones are back
  intro: See a doctor while it hurts, instead of doubling your painkillers or forcing down water. The condition outlasts the pain, and having fewer attacks depends on what you do between them.
  steps:
    - command: Get this attack treated
      detail: Have a red, swollen, very painful joint seen promptly, at the emergency department if you also have a fever. With a stone, go there for severe pain in your side or belly, a fever or being unable to pass urine.
    - command: Stay on urate tablets, but watch for a reaction
      detail: An attack is no reason to stop the urate-lowering medicine you already take. But if you get a rash or fever on allopurinol (别嘌醇), stop it and get care at once, as the reaction can be fatal.
    - command: Give your history before taking painkillers
      detail: Ask a doctor before using ibuprofen, diclofenac or similar drugs if you have kidney trouble, have had a stomach ulcer or bleed, are 60 or over or are pregnant. The same goes if you take anticoagulants, steroids or blood pressure tablets.
    - command: "Gout: discuss long-term treatment"
      detail: With 2 or more attacks a year, gouty lumps (tophi) or bone damage, you need medicine to hold blood uric acid below 360 µmol/L. Ask about the gene test for severe reactions before starting allopurinol, and mention any kidney stones, kidney disease or cardiovascular disease, which make some drugs unsuitable.
    - command: "Gout: cut back on drink and meat"
      detail: Any kind of alcohol can set it off, and with meat and seafood it is the total that counts. Take small helpings and drink water at a big meal, though diet cannot replace medicine.
    - command: "Stones: have one analysed and drink enough"
      detail: Ask the doctor to analyse any stone that is passed or removed. Once the pain settles, adults should drink 2.5–3 litres of water a day and use less salt, with no need to give up milk; if your fluids are restricted, ask your doctor first.
  keywords: [gout flare, big toe pain, swollen foot, high uric acid, purines, what not to eat with gout, febuxostat, colchicine, renal colic, flank pain, passing a stone, ureteric stone, urinary stones, benzbromarone]
