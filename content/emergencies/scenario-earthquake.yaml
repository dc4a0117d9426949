order: 2
theme: safety
icon: earth-outline
emergencyGroup: hazard
phoneNumbers: ['119', '120']
relatedIds: [scenario-severe-bleeding, scenario-gas-leak, scenario-building-fire, scenario-cardiac-arrest]
itemIds: [earthquake-shelter-or-exit, signal-from-rubble, tsunami-warning-signs]
zh-Hans:
  title: 地震了
  shortTitle: 地震、房子在晃
  intro: 先避险，摇完再打电话。躲还是跑，看房子结不结实、离空地有多远。
  steps:
    - command: 在室内：钻到桌下抓牢
      detail: 护住头和脖子。没有结实的桌子，就靠着屋内的承重墙蹲下，避开窗户。
    - command: 老房子且门很近：跑出去
      detail: 指平房、老砖房和不抗震的自建房。几步到不了空地，就还是就近躲。
    - command: 在室外或车里：停在开阔处
      detail: 避开楼房和电线。开车就靠边停稳，别停在桥上或桥下。
    - command: 摇晃停了，走楼梯去空地
      detail: 离楼房、玻璃幕墙、电线杆和高架桥远些。
    - command: 在海边：能走就往高处跑
      detail: 海啸可能几分钟就到，别等警报，没有高处就往内陆跑。官方宣布安全后再回去。
    - command: 被埋住：先让自己能呼吸
      detail: 拨开脸和胸前的碎块，用衣服挡灰。包住出血的地方，用砖块顶稳身边的断墙。
    - command: 出不去：敲水管或墙求救
      detail: 手机有信号就打 119、发短信报位置。少喊少动，把力气留到救援来。
  warnings:
    - 不要跳楼，低楼层也不行。
    - 不要坐电梯。
    - 不要在摇晃时冲下楼梯。
    - 不要回受损的房子，还可能有余震。
    - 不要点火照明，燃气可能已经泄漏。
  keywords: [地震, 地震预警, 地震警报, 地震逃生, 地震躲哪里, 地震跑不跑, 楼在晃, 房子在摇, 地在晃, 吊灯在晃, 震感, 余震, 地牛翻身, 房子塌了, 楼塌了, 被埋了, 压在废墟下, 海啸, 海水突然退了, 楼在震, 家具摇晃, 天花板掉下来]
en:
  title: There's an earthquake
  shortTitle: Earthquake, building shaking
  intro: Protect yourself first and call once the shaking stops. Whether to shelter or run depends on the building and how close open ground is.
  steps:
    - command: Indoors? Get under a table and hold on
      detail: Cover your head and neck. With no sturdy table, crouch by an inner load-bearing wall, away from windows.
    - command: Weak old house, door close by? Get out
      detail: This means single-storey, old brick or self-built homes not made for earthquakes. If open ground is more than a few steps away, shelter instead.
    - command: Outdoors or driving? Stop in the open
      detail: Stay away from buildings and power lines. Pull over, but not on or under a bridge.
    - command: When it stops, take the stairs to open ground
      detail: Keep clear of buildings, glass fronts, power poles and flyovers.
    - command: On the coast? Head uphill as soon as you can
      detail: A tsunami can arrive in minutes, so do not wait for a warning, and go inland if there is no high ground. Stay away until the official all-clear.
    - command: Buried? Make room to breathe
      detail: Clear debris from your face and chest, and mask the dust with clothing. Bind any bleeding and prop loose walls with bricks.
    - command: Can't get out? Bang on a pipe or wall
      detail: If you have a signal, call 119 and text someone your location. Shout and move as little as you can to save strength.
  warnings:
    - Do not jump, even from a low floor.
    - Do not use the lift.
    - Do not run down stairs during the shaking.
    - Do not re-enter a damaged building. Expect aftershocks.
    - Do not use a flame for light. Gas may be leaking.
  keywords: [quake, earth tremor, aftershock, seismic, earthquake alert, earthquake warning, ground shaking, house shaking, building swaying, drop cover hold on, building collapsed, house collapsed, trapped under rubble, buried in debris, tsunami, tidal wave, sea pulling back, floor shaking, room shaking, lights swinging]
