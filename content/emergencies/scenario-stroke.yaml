order: 5
theme: health
icon: sad-outline
emergencyGroup: illness
phoneNumbers: ['120']
relatedIds: [scenario-cardiac-arrest, scenario-low-blood-sugar, scenario-seizure, scenario-elder-fall]
itemIds: [recognize-stroke-signs, stroke-balance-vision-signs, thunderclap-headache-emergency, sudden-vision-loss-emergency]
zh-Hans:
  title: 突然嘴歪、手没劲、说不清话
  shortTitle: 嘴歪、说不清话
  intro: 这三样有一样就可能是中风。越早治疗，恢复的机会越大。
  steps:
    - command: 让他笑、举双手、说句话
      detail: 看有没有嘴歪、一只手往下掉、口齿不清。突然天旋地转、站不稳、看东西重影、一只或两只眼看不见、头痛欲裂也算。
    - command: 有一样就打 120
      detail: 报出地址，说“怀疑中风”。症状已经消失，或已过了几个小时，照样要打。
    - command: 记下几点开始的
      detail: 医生靠这个时间选治疗办法。没人看见发作，就记他最后一次还正常是几点。
    - command: 让他躺好，守在身边
      detail: 呕吐或昏睡就帮他侧躺。把他平时吃的药盒备好，交给急救人员。
    - command: 叫不醒、没正常呼吸：心肺复苏
      detail: 翻成仰躺，双手叠在胸口正中，压下 5–6 厘米，每秒 2 下。开免提告诉 120。
  warnings:
    - 不要喂水、喂饭或喂药，阿司匹林和降压药也不行。
    - 不要让他先睡一觉看看。
    - 不要自己开车送，救护车会直奔能治中风的医院。
  keywords: [中风, 脑卒中, 脑梗, 脑梗塞, 脑血栓, 脑出血, 脑溢血, 爆血管, 小中风, 嘴巴歪了, 脸歪, 口角歪斜, 说话不清楚, 口齿不清, 突然大舌头, 半边身子麻, 半身不遂, 一侧无力, 手抬不起来, 突然站不稳, 天旋地转, 看东西重影, 一只眼看不见, 突然剧烈头痛, 头痛欲裂, 安宫牛黄丸, 嘴歪, 走路往一边偏, 半边不能动, 突然看不见, 嘴角漏水, 突然听不懂话, 脸不对称, 半边脸麻]
en:
  title: Sudden face droop, arm weakness or slurred speech
  shortTitle: Face drooping, slurred speech
  intro: Any one of these may be a stroke. The sooner it is treated, the better the chance of recovery.
  steps:
    - command: Ask them to smile, lift both arms and speak
      detail: Look for a lopsided face, a sinking arm or slurring. Sudden spinning or loss of balance, double vision, loss of sight in one or both eyes, or an explosive headache also counts.
    - command: Any one sign? Call 120
      detail: Give the address and say you suspect a stroke (中风). Call even if the signs have gone or began hours ago.
    - command: Note the time it started
      detail: Doctors choose the treatment by it. If nobody saw it begin, note when they were last seen well.
    - command: Lay them down and stay with them
      detail: Roll them on their side if they vomit or get drowsy. Have their usual medicines ready to show the crew.
    - command: Unresponsive, not breathing normally? CPR
      detail: Turn them face up and push the centre of the chest down 5–6 cm with both hands, twice a second. Tell 120 on speakerphone.
  warnings:
    - Do not give food, drink or medicine, even aspirin or blood pressure pills.
    - Do not let them go to bed and see if it passes.
    - Do not drive them yourself. The ambulance knows which hospitals treat strokes.
  keywords: [stroke, mini stroke, TIA, brain bleed, brain haemorrhage, brain hemorrhage, clot in brain, facial droop, crooked smile, mouth drooping, slurring words, can't speak properly, garbled speech, weak on one side, numb on one side, can't lift arm, suddenly paralysed, suddenly paralyzed, sudden vertigo, room spinning, double vision, blind in one eye, worst headache ever, thunderclap headache, face dropped, can't move one side, dragging one leg]
