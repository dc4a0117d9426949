order: 2
theme: family
icon: hand-left-outline
emergencyGroup: child
phoneNumbers: ['120']
relatedIds: [scenario-infant-not-breathing, scenario-adult-choking, scenario-swallowed-battery]
itemIds: [infant-choking-first-aid, infant-cpr]
zh-Hans:
  title: 不满 1 岁的宝宝噎住了
  shortTitle: 婴儿噎住、哭不出
  intro: 还能大声哭、用力咳，就守着让他咳。哭不出声、咳不动或脸发紫，马上动手。
  steps:
    - command: 哭不出声：让宝宝趴在你前臂上
      detail: 前臂搁在大腿上，手托下巴、别掐脖子，让头低于身体。同时喊人打 120，没人就开免提。
    - command: 用力拍背 5 下
      detail: 用掌根，拍在两块肩胛骨中间。
    - command: 没出来：翻身压胸 5 下
      detail: 托住后脑翻成脸朝上，头仍放低。用一只手的掌根快压胸口正中。
    - command: 拍背、压胸轮流做
      detail: 各 5 下，直到东西出来、宝宝哭出声。缓过来也要让医生检查。
    - command: 没反应了：心肺复苏
      detail: 平放在桌面或地上，用掌根压胸口正中 30 下。深约 4 厘米，每秒 2 下。
    - command: 看一眼嘴里，再吹 2 口
      detail: 看得见的东西才取，再把头放平、下巴稍抬，用嘴包住口鼻轻吹。压 30 下、吹 2 口，做到急救人员接手。
  warnings:
    - 不要压宝宝的肚子。
    - 不要伸手指去抠看不见的东西。
    - 不要倒提着抖，或喂水往下冲。
  keywords: [婴儿海姆立克, 婴儿哈姆立克, 宝宝噎到, 宝宝噎着了, 婴儿噎住, 宝宝卡喉咙, 宝宝卡住了, 宝宝呛到, 呛奶, 呛奶窒息, 呛奶脸发紫, 吐奶呛住, 新生儿呛奶, 辅食卡住, 吃辅食噎住, 玩具卡喉咙, 哭不出声, 宝宝脸憋紫, 婴儿气管异物, BB 哽亲, 宝宝喘不上气, 奶从鼻子喷]
en:
  title: A baby under 1 is choking
  shortTitle: Baby choking, can't cry
  intro: If the baby can cry loudly or cough hard, watch and let them cough. If they are silent, coughing weakly or turning blue, act now.
  steps:
    - command: Can't cry? Lay them face down on your forearm
      detail: Rest your arm on your thigh and hold the jaw, not the throat, with the head lower than the body. Shout for someone to call 120, or use speakerphone.
    - command: Give 5 firm back blows
      detail: Strike between the shoulder blades with the heel of your hand.
    - command: Still stuck? Turn over for 5 chest thrusts
      detail: Support the head and keep it low as you turn the baby face up. Push sharply on the centre of the chest with the heel of one hand.
    - command: Keep alternating 5 blows and 5 thrusts
      detail: Carry on until it comes out and the baby cries. Have a doctor check them afterwards.
    - command: Unresponsive? Start CPR
      detail: Lay the baby on a table or the floor and push mid-chest 30 times with the heel of one hand. Go about 4 cm deep, twice a second.
    - command: Look in the mouth, then give 2 breaths
      detail: Remove only what you can see, then keep the head level, lift the chin slightly and blow gently with your mouth sealed over the mouth and nose. Repeat 30 pushes and 2 breaths until help takes over.
  warnings:
    - Do not press on the baby's belly.
    - Do not poke for something you cannot see.
    - Do not dangle or shake the baby, or try to wash it down with water.
  keywords: [infant choking, newborn choking, baby choked, baby Heimlich, infant Heimlich, choking on milk, choking on formula, choking on spit-up, choking on a toy, baby choking on food, stuck in baby's throat, baby can't cry, baby can't breathe, baby turning blue, baby going purple, baby gagging, baby blocked airway, baby back slaps, baby choking]
