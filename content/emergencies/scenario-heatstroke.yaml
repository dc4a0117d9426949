order: 8
theme: safety
icon: sunny-outline
emergencyGroup: illness
phoneNumbers: ['120']
relatedIds: [scenario-cardiac-arrest, scenario-seizure, scenario-stroke, scenario-infant-not-breathing, scenario-low-blood-sugar]
itemIds: [heatstroke-first-aid, cpr-and-aed]
zh-Hans:
  title: 大热天有人头晕、犯迷糊
  shortTitle: 热得发晕、犯迷糊
  intro: 人一糊涂就可能是热射病，还在出汗也算。降温一刻都不能等。
  steps:
    - command: 移到阴凉处，脱掉外衣
      detail: 树荫下、空调房都行，哪里近去哪里。
    - command: 糊涂或浑身滚烫：打 120
      detail: 说话含糊、抽搐、叫不醒也要打。开免提，边说边降温。
    - command: 不停泼凉水、扇风
      detail: 把全身浇湿，有冰袋就尽量铺满。平时健康的青壮年泡冷水更快，要有人托住头、露出口鼻。
    - command: 完全清醒才给水喝
      detail: 小口慢慢喝凉的运动饮料或淡盐水，没有就喝凉水。
    - command: 守着他，看有没有好转
      detail: 呕吐或昏睡就让他侧躺。吐了、越来越重，或 1 小时还没缓过来，都要送医。
    - command: 叫不醒、没正常呼吸：心肺复苏
      detail: 把他移出水、平放在地，用力压胸口正中，每秒 2 下，直到急救人员接手。孩子每 30 下加吹 2 口气。
  warnings:
    - 不要给神志不清的人灌水、灌药。
    - 不要等救护车到了才降温。
    - 不要给他喝含酒精的东西或很甜的饮料。
  keywords: [中暑, 热射病, 热衰竭, 日射病, 热晕了, 晒晕了, 热昏了, 热得想吐, 高温晕倒, 高温头晕, 晒完浑身发烫, 热得不出汗, 军训晕倒, 工地中暑, 跑步中暑, 老人中暑, 闷在车里, 发痧, 热伤害, 藿香正气水, 跑完步高烧, 桑拿晕倒, 太阳下晕倒, 天热说胡话, 暴晒头疼, 高温眼前发黑]
en:
  title: Someone is dizzy or confused in the heat
  shortTitle: Dizzy or confused in the heat
  intro: Confusion may mean heatstroke, even if they are still sweating. Cooling cannot wait.
  steps:
    - command: Get them into shade and remove outer clothes
      detail: Move them under trees or into an air-conditioned room, whichever is nearer.
    - command: Confused or burning hot? Call 120
      detail: Call too for slurred speech, a seizure or unconsciousness. Use speakerphone and cool them as you talk.
    - command: Keep soaking them with cold water and fanning
      detail: Wet the whole body and cover it with any ice packs. A healthy younger adult cools faster in a cold bath, with someone holding the head clear.
    - command: Give a drink only if they are fully alert
      detail: Offer slow sips of a cool sports drink or lightly salted water. Plain water will do.
    - command: Stay and watch for improvement
      detail: Roll them on their side if they vomit or get drowsy. Get them to hospital if they vomit, get worse or have not recovered in 1 hour.
    - command: Unresponsive, not breathing normally? CPR
      detail: Lay them flat, out of any water, and push hard on the centre of the chest, twice a second, until help takes over. Give a child 2 breaths after every 30 pushes.
  warnings:
    - Do not give drinks or medicine to anyone who is confused.
    - Do not wait for the ambulance before cooling.
    - Do not give alcohol or very sugary drinks.
  keywords: [heatstroke, heat stroke, sunstroke, heat exhaustion, heat illness, hyperthermia, overheated, fainted in the heat, collapsed in the sun, too much sun, sick from the heat, hot dry skin, stopped sweating, left in hot car, runner collapsed, heat cramps, heatwave confused, dizzy in the heat]
