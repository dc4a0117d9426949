order: 5
theme: family
icon: thermometer-outline
emergencyGroup: child
phoneNumbers: ['120']
relatedIds: [scenario-infant-not-breathing, scenario-seizure, scenario-infant-choking]
itemIds: [young-infant-fever-emergency, newborn-jaundice-warning-signs]
links:
  - url: https://www.nhs.uk/conditions/baby/health/is-your-baby-or-toddler-seriously-ill/
    label: { zh-Hans: 英国 NHS：婴幼儿重病的信号（英文）, en: 'NHS: is your baby or toddler seriously ill?' }
  - url: https://www2.hse.ie/babies-children/parenting-advice/caring-for-a-child/baby-child-seriously-unwell/
    label: { zh-Hans: 爱尔兰卫生服务署：孩子何时需要急救（英文）, en: 'HSE Ireland: get urgent medical help if your child is very unwell' }
zh-Hans:
  title: 不满 3 个月的宝宝发烧或发黄
  shortTitle: 小婴儿发烧、发黄
  intro: 这么小的宝宝，病得很重也可能只是发烧。看着精神还好，也不能在家等。
  steps:
    - command: 叫不醒或抽动：打 120
      detail: 喘气费力、嘴唇发青、脸色发灰，或身上有按压不褪色的疹子，也马上打。
    - command: 叫不醒、没正常呼吸：心肺复苏
      detail: 让宝宝仰躺在硬的平面上，用一只手的掌根压胸口正中，深约 4 厘米，每秒 2 下。每压 30 下，包住口鼻轻吹 2 口。
    - command: 烧到 38 ℃：马上去急诊
      detail: 半夜也去，找有儿科急诊的医院。记下度数和测量的时间。
    - command: 不吃奶、没精神：马上去急诊
      detail: 格外嗜睡、身子发软或发硬、摸着发凉也要去。不管黄不黄、烧不烧，都不能等。
    - command: 刚出生就发黄：马上去急诊
      detail: 指出生 24 小时内皮肤或眼白发黄。还没出院的，立刻告诉医生。
    - command: 越来越黄：尽快测胆红素
      detail: 大便发白、尿色很深，也要尽快查。黄得重不重，光靠眼睛看不准。
    - command: 到分诊台先报出生几天
      detail: 再说体温、上次吃奶的时间，以及是不是早产。
  warnings:
    - 不要先喂退烧药再观察。
    - 不要靠晒太阳退黄。
    - 不要喂白水或葡萄糖水来退黄。
  keywords: [新生儿发烧, 新生儿发热, 婴儿发烧, 小月龄发烧, 没满月发烧, 满月宝宝发烧, 一个月宝宝发烧, 两个月宝宝发烧, 月子里宝宝发烧, 婴儿 38 度, 初生 BB 发烧, 新生儿身上烫, 黄疸严重, 黄疸加重, 黄疸嗜睡, 黄疸不吃奶, 宝宝越来越黄, 新生儿不吃奶, 新生儿叫不醒, 新生儿没精神, 宝宝大便发白, 核黄疸, 新生儿身上凉, 新生儿喘气费力, 新生儿哭声弱, 囟门鼓, 肚脐流脓, 宝宝吐绿水, 宝宝不吃奶, 宝宝没尿]
en:
  title: A baby under 3 months is feverish or turning yellow
  shortTitle: Young baby feverish or yellow
  intro: At this age, fever can be the only sign of serious illness. Do not wait at home because the baby looks well.
  steps:
    - command: Won't wake, or jerking? Call 120
      detail: Call too for laboured breathing, blue lips, grey skin or a rash that does not fade when pressed.
    - command: Unresponsive, not breathing normally? CPR
      detail: Lay the baby face up on a firm surface and push mid-chest with the heel of one hand, about 4 cm deep, twice a second. After every 30 pushes, give 2 gentle breaths over the mouth and nose.
    - command: 38 °C or higher? Go to hospital now
      detail: Go even at night, to a children's emergency department (儿科急诊). Note the reading and when you took it.
    - command: Not feeding, or listless? Go to hospital now
      detail: Go too if the baby is unusually sleepy, floppy, stiff or cold to the touch. This holds with or without jaundice or fever.
    - command: Yellow on the first day? Go to hospital now
      detail: This means yellow skin or eyes within 24 hours of birth. If you are still on the ward, tell a doctor at once.
    - command: Getting yellower? Have it tested promptly
      detail: Pale stools or dark urine also need a prompt check. Only a bilirubin test (胆红素) shows how severe jaundice is.
    - command: Tell the triage desk the baby's age first
      detail: Then give the temperature, the time of the last feed and whether the birth was early.
  warnings:
    - Do not give fever medicine and wait to see.
    - Do not rely on sunlight to clear jaundice.
    - Do not give water or glucose water for jaundice.
  keywords: [newborn fever, infant fever, newborn high temperature, newborn feels hot, one month old fever, two month old fever, six week old fever, baby 38 degrees, severe jaundice, jaundice getting worse, jaundice sleepy, baby turning yellow, newborn yellow eyes, newborn won't feed, newborn hard to wake, lethargic newborn, baby pale poo, baby white poop, kernicterus, newborn grunting, newborn breathing fast, newborn feels cold, weak cry, bulging soft spot, no wet nappy, green vomit, infected cord stump]
