order: 10
theme: health
icon: wine-outline
emergencyGroup: illness
phoneNumbers: ['120']
relatedIds: [scenario-cardiac-arrest, scenario-seizure, scenario-swallowed-poison, scenario-low-blood-sugar, scenario-stroke]
itemIds: [alcohol-poisoning-first-aid, cpr-and-aed]
zh-Hans:
  title: 有人喝醉了，怎么也叫不醒
  shortTitle: 喝醉后叫不醒
  intro: 叫不醒不是睡得沉。他可能被呕吐物堵住气道，呼吸也可能停下。
  steps:
    - command: 拍肩喊不醒就打 120
      detail: 呼吸很慢或时有时无、抽搐、身上湿冷、嘴唇发青、撞过头，有一样也要打。
    - command: 还有呼吸：翻成侧躺
      detail: 下巴稍抬，嘴角朝下，上面那条腿屈起撑住。吐了就把嘴边擦干净。
    - command: 盖上外套，盯着呼吸
      detail: 一直看着胸口有没有起伏，别让他滚回仰躺。
    - command: 呼吸停了或只倒气：心肺复苏
      detail: 翻成仰躺，双手叠在胸口正中，压下 5–6 厘米，每秒 2 下。压到急救人员接手。
    - command: 告诉急救人员喝了多少
      detail: 吃过头孢、安眠药等药物，或摔倒撞过头，一定要讲。
    - command: 还叫得醒：守到酒醒
      detail: 醒着就扶他坐好，睡着就侧躺。能咽、没在吐，才给几小口水。
  warnings:
    - 不要留他一个人睡。
    - 不要抠喉咙催吐。
    - 不要让他再喝酒，也别给咖啡、浓茶或吃的。
    - 不要用冷水浇他或让他洗澡。
  keywords: [酒精中毒, 喝多了, 喝醉了, 喝大了, 喝高了, 醉倒, 烂醉, 醉得不省人事, 醉酒昏迷, 醉酒呕吐, 喝吐了, 喝断片, 喝酒叫不醒, 酒后抽搐, 酒后呼吸慢, 酒后身上发凉, 被灌醉, 怎么醒酒, 饮醉酒, 喝挂了, 酒后没反应, 喝酒昏迷, 喝酒昏睡, 喝酒不动]
en:
  title: Someone is drunk and won't wake up
  shortTitle: Drunk and won't wake up
  intro: This is more than deep sleep. They could choke on vomit or stop breathing.
  steps:
    - command: Tap and shout. No response? Call 120
      detail: Also call for slow or uneven breathing, a seizure, cold clammy skin, blue lips or a blow to the head.
    - command: Still breathing? Roll them on to their side
      detail: Lift the chin a little, point the mouth down and bend the top knee as a prop. Wipe away any vomit.
    - command: Cover them and watch their breathing
      detail: Keep checking that the chest rises and falls. Stop them rolling on to their back.
    - command: Not breathing, or only gasping? Start CPR
      detail: Turn them face up and push the centre of the chest down 5–6 cm with both hands, twice a second. Continue until help takes over.
    - command: Tell the crew how much they drank
      detail: Mention any fall or knock to the head, and any medicine such as cephalosporin antibiotics (头孢) or sleeping pills.
    - command: If they do wake, stay until they are sober
      detail: Keep them sitting while awake and on their side while asleep. Give sips of water only if they can swallow and are not vomiting.
  warnings:
    - Do not leave them alone to sleep it off.
    - Do not make them vomit.
    - Do not give more alcohol, coffee, strong tea or food.
    - Do not put them in a cold shower or a bath.
  keywords: [alcohol poisoning, alcohol overdose, drank too much, too drunk, very drunk, passed out drunk, blackout drunk, drunk unconscious, drunk friend, drunk vomiting, throwing up drunk, choking on vomit, drunk breathing slowly, intoxicated, paralytic, sober up, sleep it off, drunk not breathing, drink unconscious, unconscious after night out]
