order: 4
theme: housing
icon: car-outline
emergencyGroup: injury
phoneNumbers: ['120', '122', '119']
relatedIds: [scenario-severe-bleeding, scenario-cardiac-arrest, scenario-flood, scenario-infant-not-breathing, scenario-burn-or-scald]
itemIds: [road-crash-first-steps, stop-severe-bleeding, cpr-and-aed, immobilize-suspected-fracture]
links:
  - url: https://jtgl.beijing.gov.cn/jgj/jgxx/flfg/fl/205308/index.html
    label: { zh-Hans: 《道路交通安全法》第六十八、七十条, en: 'Road Traffic Safety Law, articles 68 and 70 (in Chinese)' }
zh-Hans:
  title: 出车祸了，有人受伤
  shortTitle: 车祸有人受伤
  intro: 先防后车再撞上来，再救人。谁的责任以后再说。
  steps:
    - command: 停车熄火，打开双闪
      detail: 能走的人都离开车道。安全时在来车方向摆警示牌，高速上摆到 150 米以外。
    - command: 打 120，开免提
      detail: 说清位置、行车方向和几人受伤。有人被卡住，或车冒烟、漏油，再打 119。
    - command: 大出血：用力压住
      detail: 垫上衣物压紧，别松手。四肢压不住，就在上臂或大腿根缠宽布条，插棍绞到血停，记下时间，别再松开。
    - command: 叫不醒、没正常呼吸：心肺复苏
      detail: 护着头颈把他平放到安全的地面。双手叠在胸口正中用力压，每秒 2 下。
    - command: 昏迷但呼吸正常：盯住呼吸
      detail: 呕吐或口鼻流血时，托稳头颈，让头和身体一起转成侧躺。有帮手就两个人一起翻。
    - command: 其他伤者留在原位
      detail: 扶稳头颈，盖衣保暖，伤肢保持原样。只有起火、来车等危险逼近时才搬。
    - command: 打 122，等交警
      detail: 为救人挪动过人或车，要标出或拍下原来的位置。
  warnings:
    - 不要硬拽伤者，或掰直变形的手脚。
    - 不要摘伤者的头盔，除非他没有正常呼吸。
    - 不要给伤者吃喝。
    - 不要站在车道上争论。
    - 不要驾车离开，逃逸通常要负全责。
  keywords: [出车祸, 撞车了, 撞人了, 撞到人, 被车撞了, 被车压了, 交通事故受伤, 交通意外, 追尾了, 翻车了, 高速出事故, 连环撞, 电动车被撞, 摩托车摔了, 机车车祸, 骑车被撞, 行人被撞, 卡在车里, 事故报警, '122', 撞护栏, 气囊弹, 被车碾, 相撞, 撞飞, 车冲进沟]
en:
  title: There's been a crash and someone is hurt
  shortTitle: Road crash, someone hurt
  intro: Prevent a second collision, then help the injured. Blame can wait.
  steps:
    - command: Stop, engine off, hazard lights on
      detail: Get everyone who can walk off the road. If safe, set a warning triangle towards approaching traffic, over 150 m back on a motorway.
    - command: Call 120 on speakerphone
      detail: Give the location, direction of travel and number hurt. Call 119 too if anyone is trapped or there is smoke or leaking fuel.
    - command: Heavy bleeding? Press hard on it
      detail: Use clothing and do not let go. If a limb still pours, tie wide cloth high on the arm or thigh, twist it with a stick until the bleeding stops, note the time and leave it tight.
    - command: Unresponsive, not breathing normally? CPR
      detail: Supporting the head and neck, lay them flat on safe ground. Push hard on the centre of the chest, twice a second.
    - command: Unconscious but breathing normally? Watch
      detail: If they vomit or bleed from the mouth or nose, roll them on their side with the head, neck and body in line. Use a helper if there is one.
    - command: Leave other casualties where they are
      detail: Steady the head and neck, keep them warm and leave injured limbs as they lie. Move them only from immediate danger such as fire or traffic.
    - command: Call 122 and wait for the traffic police
      detail: If a person or vehicle had to be moved for the rescue, mark or photograph where they were.
  warnings:
    - Do not yank anyone out or straighten a bent limb.
    - Do not remove a helmet unless they are not breathing normally.
    - Do not give the injured food or drink.
    - Do not stand arguing in the road.
    - Do not drive off. Fleeing usually makes you fully liable.
  keywords: [car crash, car accident, road accident, traffic accident, car wreck, collision, hit by a car, run over, knocked off bike, hit a pedestrian, hit a cyclist, motorbike crash, motorcycle accident, scooter crash, rear-ended, pile-up, car overturned, trapped in car, motorway crash, highway accident, '122', airbag went off, crashed the car]
