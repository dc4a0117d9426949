order: 1
theme: safety
icon: pulse-outline
emergencyGroup: illness
phoneNumbers: ['120']
hasPacer: true
relatedIds: [scenario-infant-not-breathing, scenario-adult-choking, scenario-drowning, scenario-electric-shock, scenario-seizure, scenario-stroke]
itemIds: [cpr-and-aed]
links:
  - url: https://www.msdmanuals.com/en-in/home/multimedia/figure/opening-an-airway-in-an-adult-or-child
    label: { zh-Hans: 默沙东诊疗手册：打开气道（英文）, en: 'MSD Manual: opening an airway' }
zh-Hans:
  title: 有人叫不醒，没有正常呼吸
  shortTitle: 叫不醒、没呼吸
  intro: 没学过也能救，拿不准就动手。以下用于成人和满 1 岁的孩子。
  steps:
    - command: 拍肩大喊，看有没有呼吸
      detail: 最多看 10 秒：没反应，又不喘气或只是偶尔倒气，就往下做。呼吸正常的不用按，让他侧躺并打 120。
    - command: 打 120，开免提
      detail: 有旁人就点名让他打电话、找 AED（除颤器），你马上动手。只有你又没法免提：救成人先打电话，救孩子先做 1–2 分钟再打。
    - command: 双手叠放在胸口正中
      detail: 让他仰躺在地上，你跪在一侧。掌根放在两乳头中间，手臂伸直。
    - command: 用力快压，每秒 2 下
      detail: 成人压下 5–6 厘米，孩子约 5 厘米。每压一下，都让胸口完全弹回来。
    - command: 孩子或溺水的人：加上吹气
      detail: 每压 30 下，让他头后仰、抬起下巴，捏住鼻子嘴对嘴吹 2 口，吹到胸口鼓起。不会吹就一直压。
    - command: AED 一到就开机
      detail: 照语音把电极片贴在裸露的胸口。分析和电击时谁都别碰他，之后立刻接着压。
    - command: 一直压到急救人员接手
      detail: 累了就换人，尽量不中断。他醒了或呼吸恢复正常才停，让他侧躺并守着。
  warnings:
    - 不要掐人中、喂药或花时间摸脉搏。
    - 不要因为怕压断肋骨而收着力。
    - 不要停下按压去找家属。
    - 不要碰还连着电的人，先断电。
  keywords: [心肺复苏, CPR, AED, 心脏骤停, 心跳停了, 没心跳, 没脉搏, 没气了, 不喘气了, 没有呼吸, 呼吸停止, 倒气, 猝死, 突然倒地, 倒地不起, 晕倒, 昏倒, 晕过去了, 昏迷, 不省人事, 喊不醒, 叫不应, 没意识, 胸外按压, 人工呼吸, 除颤仪, 心脏按摩, 心外压, 躺着没动静, 没有生命迹象, 叫不醒, 没反应, 脸色发灰]
en:
  title: Someone is unresponsive and not breathing normally
  shortTitle: Collapsed, not breathing
  intro: You need no training, and if in doubt you should start. This is for adults and children aged 1 or over.
  steps:
    - command: Tap, shout and look for breathing
      detail: Take 10 seconds at most, then follow the steps below if there is no response and no breathing or only gasps. If breathing is normal, just roll them on their side and call 120.
    - command: Call 120 on speakerphone
      detail: Pick someone to call and fetch an AED (defibrillator) while you start. Alone with no speakerphone, call first for an adult, but give a child 1–2 minutes of CPR first.
    - command: Stack your hands on the centre of the chest
      detail: Lay them face up on the floor and kneel beside them. Put the heel of your hand between the nipples, arms straight.
    - command: Push hard and fast, twice a second
      detail: Go down 5–6 cm for an adult, about 5 cm for a child. Let the chest rise fully each time.
    - command: A child, or drowning? Add breaths
      detail: After every 30 pushes, tilt the head back, lift the chin, pinch the nose and give 2 breaths mouth to mouth so that the chest rises. If you cannot, just keep pushing.
    - command: Switch on the AED as soon as it arrives
      detail: Follow its voice and stick the pads on the bare chest. Keep everyone clear while it analyses and shocks, then push again at once.
    - command: Keep going until the crew takes over
      detail: Swap quickly with someone if you tire. Stop only if they wake or breathe normally, then roll them on their side and watch.
  warnings:
    - Do not lose time on a pulse, pills or pressure points.
    - Do not hold back for fear of breaking ribs.
    - Do not stop pushing to look for relatives.
    - Do not touch someone in contact with electricity. Cut the power first.
  keywords: [CPR, AED, cardiac arrest, heart stopped, no pulse, no heartbeat, stopped breathing, not breathing, agonal breathing, collapsed, unconscious, passed out, fainted, blacked out, won't wake up, not responding, lifeless, dropped dead, chest compressions, resuscitation, defibrillator, defib, mouth to mouth, kiss of life, unresponsive, no signs of life, blue lips]
