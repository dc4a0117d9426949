order: 4
theme: family
icon: magnet-outline
emergencyGroup: child
phoneNumbers: ['120']
relatedIds: [scenario-infant-choking, scenario-adult-choking, scenario-swallowed-poison]
itemIds: [swallowed-battery-or-magnets]
zh-Hans:
  title: 孩子可能吞了纽扣电池或磁力珠
  shortTitle: 吞了电池、磁力珠
  intro: 孩子看着没事也不能等。电池最快 2 小时就能烧坏食道，两颗以上的磁珠可能把肠子夹穿。
  steps:
    - command: 噎得出不了声：先拍背
      detail: 叫人打 120，在肩胛骨中间拍 5 下，再冲击 5 下，轮流做。不满 1 岁冲击胸口正中，满 1 岁从背后向里向上冲击肚脐上方。
    - command: 只是怀疑，也立刻去急诊
      detail: 去能给孩子做胃镜的医院。不知道去哪或没有车，就打 120。
    - command: 顺手带上同款或包装
      detail: 掉了电池的遥控器、玩具也行，方便医生认型号。一时找不到就直接走。
    - command: 吞的是电池：问能否喂蜂蜜
      detail: 中外说法不一，120 同意才在路上喂。仅限满 1 岁、能咽、吞下不到 12 小时：每 10 分钟 10 毫升，最多 6 次。
    - command: 到分诊台就要求拍片
      detail: 直接说“可能吞了纽扣电池”或“磁力珠”。讲清大约几点、几颗，是不是两样都吞了。
  warnings:
    - 不要催吐，或自行喂饭喂水。
    - 不要在家等它拉出来。
    - 不要给不满 1 岁的宝宝喂蜂蜜。
    - 不要为找蜂蜜耽误出门，电池仍然必须由医生处理。
  keywords: [吞了电池, 吃了电池, 误吞电池, 纽扣电池, 钮扣电池, 扣式电池, 水银电池, 吞了电芯, 遥控器电池不见了, 吞了助听器电池, 巴克球, 磁珠, 磁力球, 吞了磁铁, 吞了吸铁石, 吞了磁石, 孩子吞了东西, 宝宝误吞, 误吞异物, 食道异物, 吞了硬币, 电池塞鼻子]
en:
  title: A child may have swallowed a button battery or magnets
  shortTitle: Swallowed battery or magnets
  intro: Go even if the child looks well. A battery can badly burn the gullet in as little as 2 hours, and two or more magnets can pinch through the bowel.
  steps:
    - command: Choking and silent? Give back blows first
      detail: Have someone call 120 while you alternate 5 blows between the shoulder blades with 5 thrusts. Under age 1, thrust mid-chest; otherwise pull in and up from behind, just above the navel.
    - command: Go to hospital now, even on suspicion
      detail: Choose an emergency department that can do a child's endoscopy (胃镜). Call 120 if you have no transport or do not know where to go.
    - command: Grab a matching one or the packaging
      detail: The toy or remote it came from also helps doctors identify it. If it is not to hand, just go.
    - command: A battery? Ask 120 about honey
      detail: Advice differs, so give it on the way only if they agree, the child is 1 or over and can swallow, and under 12 hours have passed. Give 10 ml every 10 minutes, up to 6 times.
    - command: Ask the triage desk for an X-ray at once
      detail: Say button battery (纽扣电池) or magnets (磁力珠). Give the likely time and number, and say if it could be both.
  warnings:
    - Do not cause vomiting, or give food or drink unless told to.
    - Do not wait at home for it to pass.
    - Do not give honey to a baby under 1.
    - Do not delay leaving to find honey. It is no substitute for treatment.
  keywords: [swallowed battery, ate a battery, button cell, coin battery, coin cell, watch battery, swallowed hearing aid battery, remote battery missing, battery ingestion, swallowed magnet, ate magnets, magnetic balls, magnetic beads, Buckyballs, toddler swallowed something, baby swallowed something, swallowed object, foreign body, swallowed a coin]
