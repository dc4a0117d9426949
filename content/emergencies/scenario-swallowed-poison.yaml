order: 6
theme: safety
icon: warning-outline
emergencyGroup: injury
phoneNumbers: ['120']
relatedIds: [scenario-swallowed-battery, scenario-chemical-splash, scenario-cardiac-arrest, scenario-suicidal-crisis, scenario-seizure, scenario-infant-not-breathing]
itemIds: [poisoning-first-aid]
zh-Hans:
  title: 吞了过量的药、农药或清洁剂
  shortTitle: 误吞药物、毒物
  intro: 只是怀疑吞了，或者人看着还好，也要马上求救。
  steps:
    - command: 别催吐，拿着包装打 120
      detail: 念出名称和成分，说清几点吞的、大约多少、人多大年纪。找不到包装也先打。
    - command: 让他吐掉嘴里剩下的
      detail: 把剩余的药或瓶子拿开。沾到皮肤、眼睛的，用流水冲 15 分钟以上。
    - command: 守着他，昏睡就侧躺
      detail: 嘴角朝下，免得呕吐时呛到。是他自己有意吞的，一步也别离开。
    - command: 叫不醒、没正常呼吸：心肺复苏
      detail: 让他仰躺，用力压胸口正中，每秒 2 下。他嘴上可能沾着毒物，要不要吹气听接线员的。
    - command: 把瓶子、药板带去医院
      detail: 空的也带上。他自己吐出来的东西，装一点给医生。
  warnings:
    - 不要抠喉咙，或灌盐水、肥皂水催吐。
    - 不要喂水、牛奶或任何东西，除非接线员让你喂。
    - 不要等出现症状才去医院。
  keywords: [误服, 误食, 误喝, 中毒了, 服毒, 吃错药, 药吃多了, 药物过量, 吞药, 吞了安眠药, 孩子偷吃药, 喝农药, 农药中毒, 百草枯, 敌敌畏, 吃了老鼠药, 喝了消毒液, 喝了洁厕灵, 喝了漂白水, 喝了洗衣液, 吞了洗衣凝珠, 吃了干燥剂, 吃了樟脑丸, 蘑菇中毒, 菌子中毒, 洗胃, 吃了大人的药, 当糖吃, 当水喝, 当饮料喝, 吃了野蘑菇, 毒蘑菇, 喝了整瓶药, 工业酒精, 发芽土豆, 吃了菌子]
en:
  title: Someone has swallowed pills, pesticide or a cleaner
  shortTitle: Swallowed poison or pills
  intro: Get help now, even if you only suspect it or they look well.
  steps:
    - command: Don't make them vomit. Call 120
      detail: Read out the name and ingredients from the container, and give the time, rough amount and their age. Call even if you cannot find the container.
    - command: Have them spit out what is in the mouth
      detail: Move the rest out of reach. Rinse any on the skin or in the eyes with running water for at least 15 minutes.
    - command: Stay, and roll them on their side if drowsy
      detail: Point the mouth down so that any vomit drains out. If they took it on purpose, do not leave them for a moment.
    - command: Unresponsive, not breathing normally? CPR
      detail: Lay them face up and push hard on the centre of the chest, twice a second. There may be poison on the lips, so ask the dispatcher about breaths.
    - command: Take the bottles and packets to hospital
      detail: Bring empty ones too. If they have vomited, take a sample for the doctor.
  warnings:
    - Do not bring on vomiting with fingers, salt water or soapy water.
    - Do not give water, milk or anything else unless the dispatcher says so.
    - Do not wait for symptoms.
  keywords: [poisoned, swallowed poison, overdose, overdosed, took too many pills, took wrong medicine, child ate pills, toddler swallowed tablets, sleeping pill overdose, paracetamol overdose, acetaminophen overdose, drank bleach, drank detergent, drank pesticide, weedkiller, paraquat, rat poison, ate laundry pod, ate mothballs, mushroom poisoning, ingested, poison control, stomach pump, ate wild mushrooms, swallowed liquid, poisonous plant eaten]
