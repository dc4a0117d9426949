order: 2
theme: safety
icon: restaurant-outline
emergencyGroup: illness
phoneNumbers: ['120']
relatedIds: [scenario-infant-choking, scenario-cardiac-arrest, scenario-anaphylaxis, scenario-swallowed-battery]
itemIds: [choking-first-aid, cpr-and-aed]
zh-Hans:
  title: 大人或满 1 岁的孩子噎住了
  shortTitle: 噎住、说不出话
  intro: 还能大声咳、能说话，就让他自己咳。咳不动、发不出声，马上动手。
  steps:
    - command: 咳不动、没声音：拍背 5 下
      detail: 扶他弯下腰，用掌根使劲拍两块肩胛骨中间。同时喊人打 120。
    - command: 没出来：冲击腹部 5 下
      detail: 从背后抱住，拳头抵在肚脐上方，两手向里向上猛收。孕妇和很胖的人改在胸口正中。
    - command: 拍背和冲击轮流做
      detail: 各 5 下，直到东西出来。还没人打 120，现在就开免提打。
    - command: 人没反应了：心肺复苏
      detail: 把他平放在地，双手叠在胸口正中。每秒压 2 下，成人深 5–6 厘米，孩子约 5 厘米。
    - command: 每压 30 下，看一眼嘴里
      detail: 看得见的东西才取出，再让他头后仰、抬起下巴，捏鼻吹 2 口气。不会吹就一直压。
    - command: 东西出来了也要就医
      detail: 告诉医生做过腹部冲击，查一查有没有内伤或残留。
    - command: 自己噎住又没人：顶椅背
      detail: 把肚脐上方对准椅背或桌沿，反复猛压下去。用自己的拳头向里向上顶也行。
  warnings:
    - 不要用手指抠看不见的东西。
    - 不要灌水或塞饭往下顺。
    - 不要给还能用力咳的人拍背。
    - 不要压婴儿的肚子，不满 1 岁只拍背、压胸。
  keywords: [海姆立克, 哈姆立克, 海氏急救法, 噎到, 噎着了, 吃东西噎住, 卡喉咙, 卡嗓子, 卡住喉咙, 异物卡喉, 气管异物, 气道梗阻, 呛到气管, 呛住, 窒息, 咳不出来, 脸憋紫了, 捂着脖子, 果冻卡住, 汤圆噎住, 花生呛到, 哽塞, 鲠喉, 哽亲, 噎住, 吃饭不能出声, 药片卡住]
en:
  title: An adult or a child aged 1 or over is choking
  shortTitle: Choking, can't speak
  intro: If they can speak or cough loudly, let them cough. If they can do neither, act now.
  steps:
    - command: Can't cough or speak? Give 5 back blows
      detail: Hold them leaning forward and strike hard between the shoulder blades with the heel of your hand. Shout for someone to call 120.
    - command: Still stuck? Give 5 abdominal thrusts
      detail: From behind, clasp your fist just above their navel and pull sharply in and up. If they are pregnant or very large, use the centre of the chest.
    - command: Keep alternating 5 blows and 5 thrusts
      detail: Carry on until it comes out. If nobody has called 120, call now on speakerphone.
    - command: Unresponsive? Start CPR
      detail: Lay them on the floor and stack your hands on the centre of the chest. Push twice a second, 5–6 cm deep for an adult or about 5 cm for a child.
    - command: Look in the mouth after every 30 pushes
      detail: Remove only what you can see, then tilt the head back, lift the chin, pinch the nose and give 2 breaths. If you cannot give breaths, just keep pushing.
    - command: See a doctor even if it comes out
      detail: Say that thrusts were used, so they can check for internal injury and anything left behind.
    - command: Choking and alone? Use a chair back
      detail: Drop hard against a chair back or table edge, just above your navel, again and again. Your own fist, pulled in and up, also works.
  warnings:
    - Do not feel around in the mouth for something you cannot see.
    - Do not try to wash it down with water or food.
    - Do not slap the back of someone who is coughing strongly.
    - Do not press the belly of a baby under 1. Use back blows and chest thrusts.
  keywords: [Heimlich, Heimlich manoeuvre, Heimlich maneuver, choke, choked, choking on food, toddler choking, food stuck in throat, something stuck in throat, blocked airway, airway obstruction, windpipe, went down the wrong way, clutching throat, can't cough, can't breathe, turning blue, suffocating, gagging, back slaps, choking, inhaled food, no sound while eating, stuck and can't speak]
