order: 3
theme: family
icon: woman-outline
emergencyGroup: child
phoneNumbers: ['120']
relatedIds: [scenario-seizure, scenario-chest-pain, scenario-infant-not-breathing, scenario-suicidal-crisis, scenario-cardiac-arrest, scenario-stroke]
itemIds: [maternal-warning-signs, waters-breaking-steps]
zh-Hans:
  title: 孕产妇出血、破水或疼得厉害
  shortTitle: 孕产妇出血、破水
  intro: 从怀孕到产后一年都适用。求救时先说怀孕几周，或生完多久。
  steps:
    - command: 大出血或剧痛：躺下打 120
      detail: 还怀着孕就朝左侧躺。晕倒、抽搐、胸痛、喘不上气，也马上打。
    - command: 叫不醒、没正常呼吸：心肺复苏
      detail: 让她仰躺，双手叠在胸口正中，压下 5–6 厘米，每秒 2 下。怀着孕也照样压，直到急救人员接手。
    - command: 破水：就地躺下，打 120
      detail: 用枕头把臀部垫高，可以朝左侧躺。记下几点破的、水是什么颜色。
    - command: 有条状物脱出：别碰别塞
      detail: 从阴道垂下来的可能是脐带，立刻告诉 120。继续躺着，把臀部抬高。
    - command: 快生了来不及走：打 120
      detail: 开免提照着做，孩子生下来不哭、不喘气要马上说。把孩子擦干，贴在妈妈胸前盖好、露出口鼻，脐带别剪别拽。
    - command: 出血或胎动变少：马上去医院
      detail: 孕期出血、胎动明显减少或停止，都不能等。产后出血变多或分泌物发臭，也要去。
    - command: 头痛不退、眼花：马上去医院
      detail: 烧到 38 ℃、手脸肿得厉害、一条胳膊或腿肿痛，都要去。头晕心慌、吐个不停、累得撑不住，也一样。
    - command: 想伤害自己或孩子：马上说
      detail: 把孩子交给可靠的人，请人陪你去急诊。身边没人就打 120。
  warnings:
    - 不要熬到天亮或等下次产检。
    - 不要在破水后走动、洗澡或蹲厕所。
    - 不要让孕产妇自己开车。
  keywords: [羊水破了, 破水了, 穿羊水, 胎膜早破, 快生了, 要生了, 生在家里, 急产, 要早产, 见红, 怀孕出血, 孕妇流血, 怀孕肚子剧痛, 孕妇肚子疼, 先兆流产, 宫外孕, 胎动减少, 没有胎动, 胎儿不动了, 脐带脱垂, 孕妇晕倒, 孕妇抽搐, 孕妇头痛眼花, 子痫发作, 产后大出血, 产后血崩, 产后发烧, 恶露突然变多, 下面流水, 孕妇摔倒, 孩子头出来, 怀孕肚子被撞, 怀孕裤子湿了, 肚子阵阵发紧, 怀孕血压头疼, 宫缩频繁]
en:
  title: Bleeding, fluid or bad pain in pregnancy or after birth
  shortTitle: Pregnant and bleeding or in pain
  intro: This applies throughout pregnancy and for a year after birth. Always say how many weeks pregnant, or how long since the birth.
  steps:
    - command: Heavy bleeding or severe pain? Call 120
      detail: Lie down while you wait, on your left side if pregnant. Call too for fainting, a seizure, chest pain or trouble breathing.
    - command: Unresponsive, not breathing normally? CPR
      detail: Lay her face up and push the centre of the chest down 5–6 cm with both hands, twice a second. Do this even in pregnancy, until help takes over.
    - command: Waters broken? Lie down and call 120
      detail: Lie on your back or left side with your hips raised on pillows. Note the time and the colour of the fluid.
    - command: Something cord-like coming out? Leave it
      detail: Something hanging from the vagina may be the umbilical cord, so tell 120 at once and never push it back. Stay lying down with the hips high.
    - command: Baby coming too fast to travel? Call 120
      detail: Follow the dispatcher on speakerphone, and say at once if the newborn does not cry or breathe. Dry the baby, lay them on the mother's chest and cover all but the face, without cutting or pulling the cord.
    - command: Any bleeding or fewer kicks? Hospital now
      detail: Bleeding in pregnancy cannot wait, nor can movements that slow or stop. After birth, go if bleeding increases or discharge smells bad.
    - command: Lasting headache or odd vision? Hospital now
      detail: Go too for a fever of 38 °C or higher, very swollen hands or face, or one swollen, painful limb. Dizziness, a racing heart, constant vomiting and extreme exhaustion also count.
    - command: Urge to harm yourself or the baby? Speak up
      detail: Hand the baby to someone you trust and have somebody take you to the emergency department. If alone, call 120.
  warnings:
    - Do not wait for morning or the next check-up.
    - Do not walk about, shower or squat on the toilet once the waters break.
    - Do not drive yourself.
  keywords: [waters broke, water broke, leaking amniotic fluid, going into labour, going into labor, baby is coming, giving birth now, premature labour, preterm labor, bleeding while pregnant, spotting while pregnant, pregnant stomach pain, miscarrying, ectopic, baby not kicking, reduced fetal movement, cord prolapse, pregnant fainted, pregnant blurred vision, eclampsia, postpartum haemorrhage, postpartum hemorrhage, bleeding after birth, fever after birth, pregnant severe headache, pregnant sharp pain, pregnant and fell]
