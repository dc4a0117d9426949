order: 2
theme: safety
icon: help-buoy-outline
emergencyGroup: injury
phoneNumbers: ['120', '110']
relatedIds: [scenario-cardiac-arrest, scenario-infant-not-breathing, scenario-flood, scenario-stranded-outdoors]
itemIds: [drowning-rescue-from-shore, cpr-and-aed]
zh-Hans:
  title: 有人落水了
  shortTitle: 有人落水
  intro: 留在岸上救，会游泳也可能被他拖下去。浴缸、水盆里的孩子直接抱出来。
  steps:
    - command: 大声喊人，打电话求救
      detail: 让旁人分头打 120 和 110，说清在哪段岸边。只有你就开免提。
    - command: 留在岸上，扔漂浮物或伸长竿
      detail: 救生圈、盖紧的空桶、绳子、树枝都行。拉人时趴低，别被带下水。
    - command: 上岸后拍肩喊他，看呼吸
      detail: 呼吸正常就侧躺、保暖。叫不醒，又不喘气或只倒气，马上做下面两步。
    - command: 没正常呼吸：先吹 2 口气
      detail: 让他仰躺、头后仰，抬下巴、捏鼻子，嘴对嘴吹到胸口鼓起。婴儿的头放平，连口鼻一起包住吹。
    - command: 压 30 下，吹 2 口
      detail: 压胸口正中，每秒 2 下，成人深 5–6 厘米，孩子约 5 厘米，婴儿约 4 厘米。不会吹就一直压。
    - command: 不停重复，有 AED 就用
      detail: 做到他正常呼吸或急救人员接手。有人取来 AED（除颤器），就擦干胸口，开机照语音做。
    - command: 救醒了也要去医院
      detail: 脱掉湿衣、裹暖，让他侧躺着等车。一直留意呼吸。
  warnings:
    - 不要跳下去救，也不要手拉手下水。
    - 不要倒挂、顶肚子控水，那会耽误抢救。
    - 不要走上冰面去拉掉进冰窟的人。
  keywords: [溺水, 淹溺, 遇溺, 淹着了, 掉水里了, 掉河里, 掉进池塘, 掉海里, 被浪卷走, 孩子溺水, 泳池溺水, 浴缸溺水, 游泳沉下去了, 呛水昏迷, 捞上来没呼吸, 掉进冰窟窿, 跳河, 控水, 落水, 落海, 沉下去, 水冲走, 游泳不见了, 呛水, 洗澡滑进水里]
en:
  title: Someone is drowning
  shortTitle: Drowning
  intro: Help from the bank, as a struggling person can pull even a good swimmer under. Lift a child straight out of a bath or basin.
  steps:
    - command: Shout for help and call 120 and 110
      detail: Get others to make the calls and say exactly where you are. Alone, use speakerphone.
    - command: Stay on land and use a float or a pole
      detail: Throw a lifebuoy, sealed empty container or rope, or reach with a branch. Lie low as you pull so you are not dragged in.
    - command: Once out, tap, shout and check breathing
      detail: If it is normal, keep them warm on their side. If they are unresponsive and only gasping or not breathing, do the next two steps.
    - command: No normal breathing? Give 2 breaths first
      detail: Lay them face up, tilt the head back, lift the chin, pinch the nose and blow into the mouth until the chest rises. Keep a baby's head level and cover both mouth and nose.
    - command: Give 30 chest pushes, then 2 breaths
      detail: Push mid-chest twice a second, 5–6 cm deep for an adult, about 5 cm for a child or 4 cm for a baby. If you cannot give breaths, just keep pushing.
    - command: Keep going, and use an AED if one comes
      detail: Continue until they breathe normally or help takes over. If someone brings an AED (defibrillator), dry the chest, switch it on and follow its voice.
    - command: Get them to hospital even if they recover
      detail: Take off wet clothes, wrap them up and keep them on their side. Watch their breathing until the ambulance comes.
  warnings:
    - Do not jump in or form a human chain.
    - Do not hang them upside down or press the belly to drain water. It delays CPR.
    - Do not walk on to ice to reach someone who has fallen through.
  keywords: [drown, drowned, near drowning, fell in the water, fell in river, fell in lake, fell in pond, fell in pool, child under water, under water in the bath, face down in water, pulled from the water, swimmer in trouble, swept out to sea, overboard, fell through ice, inhaled water, water rescue, went under, rip current, capsized, underwater not moving, pulled from pool, fell in canal]
