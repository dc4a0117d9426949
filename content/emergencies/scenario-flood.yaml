order: 5
theme: safety
icon: rainy-outline
emergencyGroup: hazard
phoneNumbers: ['119', '110']
relatedIds: [scenario-drowning, scenario-electric-shock, scenario-stranded-outdoors]
itemIds: [leave-flooding-underground-spaces, avoid-flooded-roads, escape-flash-flood]
zh-Hans:
  title: 水涨上来了，或车困在水里
  shortTitle: 涨水、车被淹
  intro: 先往高处走，再打电话，车和东西都别管。按你所在的地方做。
  steps:
    - command: 在车里：解安全带，开窗出去
      detail: 马上降下车窗，先送孩子出去，水浅才走车门。窗降不下就用安全锤砸侧窗，前挡风和夹层玻璃的侧窗都砸不开。
    - command: 水深或水急：爬上车顶
      detail: 水浅、站得稳，就马上走向高处。隧道会被灌满，要趁水浅往外走。
    - command: 在地下：马上走楼梯上去
      detail: 车库、地下室、地铁里一见进水就走。水再深一点，门就推不开了。
    - command: 在山沟：往两边山坡上爬
      detail: 扔下重物，横着离开河道。溪水突然变浑、猛涨或传来轰隆声，一秒都别等。
    - command: 屋里进水：断电关气，上楼
      detail: 电闸已经沾水，或你正站在水里，就别碰它，直接上楼。别躲进封闭的阁楼，接到撤离通知就马上走。
    - command: 被困就打 119
      detail: 说清位置、人数和水有多深。留在高处等，别试着游出去。
  warnings:
    - 不要开车、骑车或走进看不清深浅的水。
    - 不要下地库挪车，车在水里熄火了也别再打火或坐等。
    - 不要顺着山沟往下游跑。
    - 不要靠近水里的灯杆、电箱和电线。
    - 不要撤出来又回去拿东西。
  keywords: [洪水, 发大水, 水灾, 内涝, 淹水, 水浸, 暴雨被困, 家里进水, 房子被淹, 地下室进水, 车库进水, 地铁进水, 隧道积水, 车被淹了, 车在水里熄火, 车掉水里, 汽车落水, 水里车门打不开, 山洪, 泥石流, 土石流, 河水暴涨, 溪水变浑, 被水困住, 决堤, 水漫, 水灌进, 一楼被淹, 水没过膝盖]
en:
  title: Floodwater is rising, or my car is in water
  shortTitle: Rising water, flooded car
  intro: Get higher first, then call, and leave the car and your things. Find where you are below.
  steps:
    - command: In a car? Belt off, window down, get out
      detail: Send children out first, and use the door only in shallow water. If the window is stuck, use an escape hammer on a side window (windscreens and laminated glass will not break).
    - command: Water deep or fast? Climb on the car roof
      detail: If it is shallow and you can keep your footing, walk to higher ground at once. A tunnel can fill completely, so leave before the water deepens.
    - command: Underground? Take the stairs up now
      detail: Leave a car park, basement or metro at the first sight of water. A little deeper and doors will not open.
    - command: In a valley? Climb up either side
      detail: Drop heavy bags and head straight away from the stream. Suddenly muddy or surging water, or a rumble, means go this second.
    - command: At home? Power and gas off, then go upstairs
      detail: If the switch is wet or you are standing in water, leave it and just go up. Stay out of closed lofts, and evacuate at once if told to.
    - command: Cut off? Call 119
      detail: Give your location, the number of people and the depth of the water. Wait high up and do not try to swim out.
  warnings:
    - Do not drive, ride or walk into water of unknown depth.
    - Do not go underground to save a car, and do not restart or wait in a stalled one.
    - Do not run downstream along a valley.
    - Do not go near lamp posts, electrical boxes or cables in water.
    - Do not go back for belongings.
  keywords: [flood, flooding, flash flood, house flooding, basement flooding, subway flooding, metro flooding, car park flooding, flooded road, flooded underpass, flooded tunnel, car stuck in water, car stalled in water, sinking car, car in river, trapped by water, river burst its banks, torrential rain, mudslide, debris flow, water rising, underwater street, water pouring in, river overflowing]
