order: 5
theme: family
icon: thermometer-outline
emergencyGroup: child
phoneNumbers: ['120']
relatedIds: [scenario-infant-not-breathing, scenario-seizure]
itemIds: [young-infant-fever-emergency, newborn-jaundice-warning-signs]
zh-Hans:
  title: 不满 3 个月的宝宝发烧或发黄
  shortTitle: 小婴儿发烧、发黄
  intro: 这么小的宝宝，病得很重也可能只是发烧。看着精神还好，也不能在家等。
  steps:
    - command: 叫不醒或抽动：打 120
      detail: 没反应又没正常呼吸，就用一只掌根压胸口正中，深约 4 厘米。每快压 30 下，包住口鼻吹 2 口。
    - command: 烧到 38 ℃：马上去急诊
      detail: 半夜也去，找有儿科急诊的医院。记下度数和测量的时间。
    - command: 发黄又不吃奶：马上去急诊
      detail: 发黄的同时格外嗜睡、身子软塌塌或发硬，也一样。出生 24 小时内就黄的，同样不能等。
    - command: 越来越黄：尽快测胆红素
      detail: 大便发白、尿色很深，也要尽快查。黄得重不重，光靠眼睛看不准。
    - command: 到分诊台先报出生几天
      detail: 再说体温、上次吃奶的时间，以及是不是早产。
  warnings:
    - 不要先喂退烧药再观察。
    - 不要靠晒太阳退黄。
    - 不要喂白水或葡萄糖水来退黄。
  keywords: [新生儿发烧, 新生儿发热, 婴儿发烧, 小月龄发烧, 没满月发烧, 满月宝宝发烧, 一个月宝宝发烧, 两个月宝宝发烧, 月子里宝宝发烧, 婴儿 38 度, 初生 BB 发烧, 新生儿身上烫, 黄疸严重, 黄疸加重, 黄疸嗜睡, 黄疸不吃奶, 宝宝越来越黄, 新生儿不吃奶, 新生儿叫不醒, 新生儿没精神, 宝宝大便发白, 核黄疸]
en:
  title: A baby under 3 months is feverish or turning yellow
  shortTitle: Young baby feverish or yellow
  intro: At this age, fever can be the only sign of serious illness. Do not wait at home because the baby looks well.
  steps:
    - command: Won't wake, or jerking? Call 120
      detail: If unresponsive and not breathing normally, push mid-chest about 4 cm deep with the heel of one hand. After every 30 fast pushes, give 2 breaths over the mouth and nose.
    - command: 38 °C or higher? Go to hospital now
      detail: Go even at night, to a children's emergency department (儿科急诊). Note the reading and when you took it.
    - command: Yellow and not feeding? Go to hospital now
      detail: Go too if a yellow baby is unusually sleepy, floppy or stiff. Yellowing within 24 hours of birth is just as urgent.
    - command: Getting yellower? Have it tested promptly
      detail: Pale stools or dark urine also need a prompt check. Only a bilirubin test (胆红素) shows how severe jaundice is.
    - command: Tell the triage desk the baby's age first
      detail: Then give the temperature, the time of the last feed and whether the birth was early.
  warnings:
    - Do not give fever medicine and wait to see.
    - Do not rely on sunlight to clear jaundice.
    - Do not give water or glucose water for jaundice.
  keywords: [newborn fever, infant fever, newborn high temperature, newborn feels hot, one month old fever, two month old fever, six week old fever, baby 38 degrees, severe jaundice, jaundice getting worse, jaundice sleepy, baby turning yellow, newborn yellow eyes, newborn won't feed, newborn hard to wake, lethargic newborn, baby pale poo, baby white poop, kernicterus]
