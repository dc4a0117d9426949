order: 1
theme: safety
icon: flame-outline
emergencyGroup: hazard
phoneNumbers: ['119', '120']
relatedIds: [scenario-burn-or-scald, scenario-carbon-monoxide, scenario-gas-leak, scenario-cardiac-arrest]
itemIds: [escape-building-fire, cool-burns-with-water]
zh-Hans:
  title: 家里或楼里着火了
  shortTitle: 着火、冒浓烟
  intro: 出路通畅就先逃，出去再报警。每条路都被烟火封住，就关门等救援。
  steps:
    - command: 喊上所有人，先摸门再开
      detail: 门或把手发烫、门缝进烟就别开，另找出路。不烫也先开一条缝，见浓烟立刻关上。
    - command: 能走：压低身子，走楼梯下
      detail: 有烟就贴着地面爬，随手关上身后的门。手边有湿毛巾就捂住口鼻，没有就别花时间找。
    - command: 走不了：关门，堵住门缝
      detail: 退到离火远、有窗的房间，用湿布或胶带封住门缝和通风口。到窗边呼救。
    - command: 打 119，报清位置
      detail: 说出小区、楼栋、楼层和房号，还有几个人被困。有人烧伤或呛了烟，再打 120。
    - command: 身上着火：躺倒打滚
      detail: 别跑，双手捂脸滚到火灭。脱险后用凉水冲伤处 20 分钟，并打 120。
    - command: 只是油锅起火：关火盖锅盖
      detail: 千万别泼水。盖不灭或火已蹿开，马上关门撤离。
  warnings:
    - 不要坐电梯，也不要跳楼。
    - 不要硬闯浓烟，湿毛巾挡不住毒气。
    - 不要往楼上跑，除非确定天台门开着。
    - 不要返回去拿东西或找人，告诉消防员。
    - 不要往着火的油锅或带电的电器上泼水。
  keywords: [火灾, 失火, 火警, 火烛, 烧起来了, 房子着火, 厨房着火, 油锅着火, 电器着火, 插座冒烟, 电动车着火, 楼下着火, 隔壁着火, 酒店着火, 高层着火, 楼道有烟, 浓烟, 被火困住, 火场逃生, 衣服着火, 烟雾报警器响了, 救火, '119', 起火, 外面有烟, 门把手烫, 冒黑烟]
en:
  title: My home or building is on fire
  shortTitle: Fire or thick smoke
  intro: If the way is clear, get out first and then call. If smoke or fire blocks every exit, shut the door and wait for rescue.
  steps:
    - command: Alert everyone and feel each door first
      detail: If the door or handle is hot, or smoke seeps in, leave it shut and try another way out. Otherwise open it a crack, and close it if you meet thick smoke.
    - command: Way clear? Stay low and take the stairs down
      detail: Crawl under any smoke and close doors behind you. Cover your nose and mouth with a damp towel if one is to hand, but lose no time looking.
    - command: Trapped? Shut the door and seal the gaps
      detail: Pick a room with a window, away from the fire, and block gaps and vents with wet cloth or tape. Signal from the window.
    - command: Call 119 and say exactly where
      detail: Give the compound, building, floor and flat number, and how many people are trapped. Call 120 too if anyone is burnt or has breathed in smoke.
    - command: Clothes alight? Stop, drop and roll
      detail: Instead of running, cover your face and roll until the flames are out. Once safe, cool burns with water for 20 minutes and call 120.
    - command: Only a pan of oil? Heat off, lid on
      detail: Never throw water on it. If it keeps burning or has spread, close the door and leave.
  warnings:
    - Do not use the lift, and do not jump.
    - Do not push through thick smoke. A wet towel will not stop the fumes.
    - Do not go up unless you know the roof door is open.
    - Do not go back for things or people. Tell the firefighters.
    - Do not throw water on burning oil or live electrical equipment.
  keywords: [house fire, flat on fire, apartment fire, kitchen fire, grease fire, pan fire, electrical fire, e-bike fire, hotel fire, high-rise fire, fire next door, caught fire, burning building, flames, blaze, smoke in hallway, smoke in stairwell, trapped by fire, fire alarm going off, clothes on fire, fire brigade, fire department, '119', full of smoke, thick smoke, smell burning, smoke coming]
