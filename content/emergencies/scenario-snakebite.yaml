order: 9
theme: safety
icon: leaf-outline
emergencyGroup: injury
phoneNumbers: ['120']
relatedIds: [scenario-anaphylaxis, scenario-cardiac-arrest, scenario-stranded-outdoors]
itemIds: [snakebite-first-aid]
zh-Hans:
  title: 有人被蛇咬了
  shortTitle: 被蛇咬
  intro: 分不清就当毒蛇，不疼不肿也一样。少动，尽快到医院。
  steps:
    - command: 离蛇远一点，坐下别动
      detail: 慢慢退到它够不着的地方就停下，别跑。
    - command: 打 120，问哪里有血清
      detail: 说清位置和几点被咬，请对方联系有抗蛇毒血清的医院。问不到就先去最近的医院。
    - command: 摘掉戒指、手表
      detail: 伤肢上紧的衣袖、鞋子也松开，等肿起来就难脱了。
    - command: 固定伤肢，让人抬着走
      detail: 用木板或树枝托住，别绑紧。咬在腿上的，尽量一步都别走。
    - command: 记住蛇的样子
      detail: 隔得够远才拍照。蛇跑了就算了，别为它耽误送医。
    - command: 一路盯着呼吸
      detail: 呕吐或昏睡就侧躺。叫不醒、没正常呼吸，就放平他，用力压胸口正中，每秒 2 下。
  warnings:
    - 不要割开、挤压伤口或用嘴吸。
    - 不要用绳子或止血带勒。
    - 不要冰敷、揉搓或敷草药。
    - 不要去抓蛇、打蛇。
    - 不要喝酒，也别吃阿司匹林或布洛芬止痛。
  keywords: [蛇咬, 蛇咬伤, 蛇伤, 毒蛇, 蛇毒, 被蛇咬到, 抗蛇毒血清, 蛇毒血清, 两个牙印, 五步蛇, 银环蛇, 眼镜蛇, 竹叶青蛇, 蝮蛇, 烙铁头蛇, 饭铲头, 雨伞节, 龟壳花, 青竹蛇, 长虫咬, 把毒吸出来, 两个血洞]
en:
  title: Someone has been bitten by a snake
  shortTitle: Snakebite
  intro: Assume it was venomous, even with no pain or swelling. Keep still and get to hospital fast.
  steps:
    - command: Back away from the snake and sit still
      detail: Move slowly, and only until you are out of its reach.
    - command: Call 120 and ask who has antivenom
      detail: Give your location and the time of the bite, and ask for a hospital with antivenom (抗蛇毒血清). If nobody knows, go to the nearest.
    - command: Take off rings and watches
      detail: Loosen tight sleeves or shoes on that limb too, before it swells.
    - command: Keep the limb still and carry the person
      detail: Support it on a board or branch without binding it tightly. After a leg bite, avoid walking if at all possible.
    - command: Remember what the snake looked like
      detail: Take a photo only from a safe distance. If it has gone, lose no time looking.
    - command: Watch their breathing all the way
      detail: Roll them on their side if they vomit or get drowsy. If unresponsive and not breathing normally, lay them flat and push hard mid-chest, twice a second.
  warnings:
    - Do not cut, squeeze or suck the wound.
    - Do not tie a cord or tourniquet round the limb.
    - Do not rub it or apply ice or herbs.
    - Do not try to catch or kill the snake.
    - Do not drink alcohol, or take aspirin or ibuprofen for the pain.
  keywords: [snakebite, snake bite, snake bit me, bit by a snake, venomous snake, poisonous snake, venom, antivenom, antivenin, fang marks, suck out venom, cobra, viper, pit viper, krait, adder, rattlesnake, puncture marks]
