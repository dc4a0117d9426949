order: 7
theme: safety
icon: water-outline
emergencyGroup: injury
phoneNumbers: ['120']
relatedIds: [scenario-chemical-splash, scenario-electric-shock, scenario-building-fire]
itemIds: [cool-burns-with-water]
zh-Hans:
  title: 有人被烫伤或烧伤了
  shortTitle: 烫伤、烧伤
  intro: 最要紧的是马上冲凉水。身上还有火，先躺倒打滚压灭。
  steps:
    - command: 用流动凉水冲 20 分钟
      detail: 自来水就行，看着表冲够。已经耽搁了的，受伤后 3 小时内补冲仍有用。
    - command: 边冲边除去衣物、首饰
      detail: 趁还没肿，摘下戒指和手表。粘在皮肤上的布留着别动。
    - command: 伤得重：边冲边打 120
      detail: 面积大、伤得深，或伤在脸、嘴、喉咙、下身、臀部都算。火焰、电或化学品造成的也算。
    - command: 只冲伤处，别处保暖
      detail: 给没受伤的地方披上衣服。孩子和老人很容易冲到失温。
    - command: 冲完轻轻盖好，去医院
      detail: 把保鲜膜平铺在伤处，别缠紧，也别盖住口鼻。没有就用干净的湿布。
  warnings:
    - 不要用冰块或冰水。
    - 不要抹牙膏、酱油、油或药膏。
    - 不要硬扯粘住的衣服，或弄破水疱。
    - 不要在断电前碰被电伤的人。
  keywords: [烫到了, 烫着了, 被烫了, 开水烫, 热水烫到, 热汤烫到, 热油溅到, 被油烫, 蒸汽烫, 排气管烫, 热水袋烫伤, 孩子烫伤, 宝宝烫到, 烫起泡, 烫掉皮, 被火烧到, 烧到手, 灼伤, 烧烫伤, 渌亲, 冲脱泡盖送, 烫伤膏, 熨斗, 碰到热锅, 热汤泼到, 开水浇到, 火燎, 皮焦了, 鞭炮炸伤, 烫伤, 烧伤, 高压锅喷]
en:
  title: Someone has a burn or scald
  shortTitle: Burn or scald
  intro: Cool water, straight away, matters most. If clothes are alight, drop and roll first.
  steps:
    - command: Cool under running water for 20 minutes
      detail: Use the cold tap and time it. Starting late still helps, up to 3 hours after the burn.
    - command: Remove clothes and jewellery as you cool
      detail: Get rings and watches off before the swelling starts. Leave anything stuck to the skin.
    - command: Serious burn? Call 120 while cooling
      detail: That means large or deep, or on the face, mouth, throat, genitals or bottom. Burns from flames, electricity or chemicals count too.
    - command: Cool only the burn and keep the rest warm
      detail: Wrap up the unhurt parts. Children and older people quickly get dangerously cold.
    - command: Cover it loosely, then go to hospital
      detail: Lay cling film over it, never wrapped tight or over the nose and mouth. A clean damp cloth also works.
  warnings:
    - Do not use ice or iced water.
    - Do not put on toothpaste, butter, oil or ointment.
    - Do not pull off stuck clothing or burst blisters.
    - Do not touch someone with an electrical burn until the power is off.
  keywords: [scalded, burnt hand, burned hand, burnt myself, burned myself, boiling water burn, spilled boiling water, hot oil splash, grease burn, steam burn, kettle burn, stove burn, oven burn, exhaust burn, hot drink spilled on child, burn blister, skin peeling off, second-degree burn, third-degree burn, burn cream, touched hot iron, firework burn, burnt finger, burnt skin, hand on grill]
