order: 56
theme: health
icon: rainy-outline
isSensitive: true
phoneNumbers: ['12356', '120']
itemIds: [mental-health-helplines, share-suicidal-thoughts, low-mood-first-steps, calm-with-cyclic-sighing, interrupt-rumination, fixed-wake-time, exercise-for-depression, mindfulness-for-anxiety, question-worst-case-thoughts, limit-social-comparison-feeds, write-out-worries, meet-people-regularly]
zh-Hans:
  title: 最近总是低落、焦虑
  intro: 这不是你不够坚强，也不用等到更糟才求助。想到过结束生命，现在就告诉一个人或拨 12356；打不通或怕控制不住，打 120。
  steps:
    - command: 让一个人知道
      detail: 给信任的人发一句“这阵子我不太好，能聊聊吗”。不想找熟人就打免费的 12356，没接通可以再拨，不过有的地方夜里无人接听。
    - command: 心慌时，把呼气拉长
      detail: 用鼻子连着吸两下，再从嘴里慢慢吐尽，做 5 分钟，头晕就停。同时有胸痛或喘不上气的，先就医。
    - command: 趁白天出门走十分钟
      detail: 不必等有了心情再动。出不了门，就洗几个碗、收一下桌子，让脑子从同一件事上挪开。
    - command: 明早还在老时间起床
      detail: 夜里没睡好也尽量照常起，先把窗帘拉开。哪个应用越刷越难受，就少开它。
    - command: 影响到生活，就去看医生
      detail: 吃不下、睡不着、上不了班或一直不见好，挂精神科或临床心理科。治疗不只有吃药一种，有顾虑可以直说；已在服药的别自己停。
  keywords: [抑郁, 忧郁症, 心情不好, 不开心, emo, 想哭, 压力大, 内耗, 崩溃, 什么都不想做, 胡思乱想, 情绪病, 心理咨询, 孤独]
en:
  title: I've been feeling low or anxious
  intro: This is not weakness, and it is never too early to ask for help. If you have thought of ending your life, tell someone or call 12356 now; if nobody answers or you fear you may act on it, call 120.
  steps:
    - command: Let one person know
      detail: Send someone you trust a line such as "I've been struggling lately, can we talk?" If a stranger would be easier, 12356 is free and worth trying again if nobody answers, though not every area staffs it all night.
    - command: When you feel panicky, breathe out slowly
      detail: Take two breaths in through your nose and one long breath out through your mouth, for 5 minutes, stopping if you get dizzy. Chest pain or real difficulty breathing needs medical help first.
    - command: Walk for ten minutes in daylight
      detail: You do not have to feel like it first. If going out is too much, wash a few dishes or clear a table to draw your mind off the same thought.
    - command: Get up at your usual time tomorrow
      detail: Try to keep to it even after a bad night, and open the curtains first. Spend less time on any app that leaves you feeling worse.
    - command: See a doctor if daily life is suffering
      detail: If you cannot eat, sleep or work, or it is not lifting, book psychiatry (精神科) or clinical psychology (临床心理科). Tablets are not the only treatment, so voice any doubts, but do not stop ones you already take.
  keywords: [depressed, depression, anxiety, sad all the time, "can't stop crying", stressed, overwhelmed, burnout, no motivation, overthinking, panic, lonely, therapist, mental health]
