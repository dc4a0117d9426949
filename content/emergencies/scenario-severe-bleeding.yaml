order: 1
theme: safety
icon: bandage-outline
emergencyGroup: injury
phoneNumbers: ['120']
relatedIds: [scenario-cardiac-arrest, scenario-road-crash, scenario-pregnancy-emergency]
itemIds: [stop-severe-bleeding, leave-impaled-object-in, preserve-severed-finger, black-stool-emergency]
zh-Hans:
  title: 出血很多，止不住
  shortTitle: 血止不住
  intro: 先压住，再做别的。没有干净的布，就直接用手。
  steps:
    - command: 用力压住伤口，别松手
      detail: 垫上毛巾或衣服，把体重压上去。伤口里插着东西，就压它的两旁，别让它晃动。
    - command: 打 120，让他躺下
      detail: 叫旁人打，或者开免提。给他盖件衣服保暖。
    - command: 胳膊或腿压不住：扎止血带
      detail: 扎在上臂靠上处或大腿根，要比伤口更靠近躯干。没有现成的，就用宽布条打结，插根棍子绞。
    - command: 绞到血停，记下时间
      detail: 把棍子固定住，再疼也别松。脖子和躯干不能扎，只能一直压。
    - command: 胸部伤口别封死
      detail: 冒泡或嘶嘶响时，按压也要留缝。腹部有内脏露出，只盖干净湿布，别塞回去。
    - command: 叫不醒、没正常呼吸：心肺复苏
      detail: 双手叠在胸口正中用力压，每秒 2 下。让另一个人继续压住伤口。
    - command: 有断指：止血后包好带上
      detail: 给断指裹上干净湿布，封进塑料袋，再连袋放进冰水。断指不能直接碰冰或泡水。
    - command: 吐血：打 120，侧躺等
      detail: 拉柏油样黑便又头晕、出冷汗，也要叫车。只有黑便，当天去急诊。
  warnings:
    - 不要掀开看血停了没有。
    - 不要拔出插在身上的刀、玻璃或钢筋。
    - 不要用鞋带、细绳当止血带。
    - 不要自己松开止血带，留给急救人员处理。
  keywords: [大出血, 流血不止, 血流不止, 流了好多血, 喷血, 飙血, 冒血, 动脉出血, 怎么止血, 止血带, 割伤, 刀伤, 砍伤, 被捅了, 伤口很深, 切到手, 玻璃扎进去, 钢筋扎穿, 手指切断, 断指, 肠子露出来, 失血休克, 吐血, 呕血, 柏油样黑便, 血止不住, 头破血流, 被机器绞, 好多血]
en:
  title: Someone is bleeding heavily
  shortTitle: Bleeding won't stop
  intro: Pressure comes before everything else. With no clean cloth, use your hands.
  steps:
    - command: Press hard on the wound and hold
      detail: Use a towel or clothing and lean your weight on it. If something is stuck in the wound, press on either side and keep it from moving.
    - command: Call 120 and lay them down
      detail: Have someone else call, or use speakerphone. Cover them to keep them warm.
    - command: Arm or leg still pouring? Use a tourniquet
      detail: Put it high on the upper arm or thigh, above the wound. To improvise, knot a wide strip of cloth and twist it with a stick.
    - command: Tighten until it stops and note the time
      detail: Secure the stick and leave it tight, however much it hurts. On the neck or trunk, use hand pressure only.
    - command: Never seal a chest wound
      detail: If it bubbles or hisses, leave a gap even while pressing. Cover exposed organs in the belly with a clean damp cloth, without pushing them in.
    - command: Unresponsive, not breathing normally? CPR
      detail: Push hard on the centre of the chest with both hands, twice a second. Have someone else keep pressing the wound.
    - command: Severed finger? Stop the bleeding first
      detail: Wrap the finger in a clean damp cloth, seal it in a plastic bag and bring the bag in iced water. The finger must not touch the ice or water.
    - command: Vomiting blood? Call 120
      detail: Lay them on their side. Black, tarry stools need the emergency department today, or 120 if there is dizziness or a cold sweat.
  warnings:
    - Do not lift the cloth to check.
    - Do not pull out a knife, glass or anything else embedded.
    - Do not use a shoelace or string as a tourniquet.
    - Do not loosen a tourniquet. Leave that to the crew.
  keywords: [severe bleeding, heavy bleeding, won't stop bleeding, bleeding out, haemorrhage, hemorrhage, spurting blood, gushing blood, blood everywhere, blood loss, cut artery, deep cut, gash, laceration, stabbed, stab wound, knife wound, impaled, glass in wound, tourniquet, finger cut off, severed finger, vomiting blood, throwing up blood, tarry stool, chainsaw injury, hand caught in machine, blood soaking through, gunshot, arm through window]
