order: 5
theme: safety
icon: flask-outline
emergencyGroup: injury
phoneNumbers: ['120']
relatedIds: [scenario-swallowed-poison, scenario-burn-or-scald]
itemIds: [rinse-chemical-splash]
links:
  - url: https://www.mayoclinic.org/first-aid/first-aid-eye-emergency/basics/ART-20056647
    label: { zh-Hans: 梅奥诊所：化学品入眼的急救（英文）, en: 'Mayo Clinic: chemical splash in the eye' }
zh-Hans:
  title: 化学品溅进眼睛或溅到身上
  shortTitle: 化学品溅到眼或皮肤
  intro: 先冲水，再去医院。就用最近的水龙头或淋浴。
  steps:
    - command: 马上用大量清水冲
      detail: 皮肤上是石灰、水泥等干粉，先隔着布快速掸掉再冲。凉水、微温水都行，别让冲下的水流到没受伤的地方。
    - command: 进了眼睛：撑开眼皮冲
      detail: 歪头让伤眼在下，用缓水流从鼻侧往外冲。有隐形眼镜就边冲边摘。
    - command: 边冲边脱掉沾到的衣物
      detail: 鞋袜也要脱，套头的衣服尽量剪开，别蹭到脸。帮忙的人戴上手套，免得自己沾到。
    - command: 叫人打 120，水别停
      detail: 告诉接线员是什么化学品、溅到了哪里。只有你就开免提。
    - command: 看着表，至少冲 15 分钟
      detail: 救护车没到就接着冲，可以冲到 1 小时左右。
    - command: 带上包装去急诊
      detail: 拍下标签也行。眼睛溅到的，即使不疼了也要立刻看眼科。
  warnings:
    - 不要揉眼睛。
    - 不要用醋、小苏打去中和，反应会发热。
    - 不要用热水冲。
    - 不要自己涂药膏、滴眼药水。
  keywords: [化学灼伤, 化学烧伤, 溅到眼睛, 溅进眼里, 消毒液进眼睛, 84 溅到眼睛, 洁厕灵溅到, 漂白水入眼, 管道疏通剂溅到, 通渠水, 农药进眼睛, 农药沾到皮肤, 石灰进眼睛, 水泥进眼睛, 被硫酸溅到, 被盐酸烧了, 强酸, 强碱, 烧碱, 火碱, 镪水, 腐蚀性液体, 冲洗眼睛, 试剂溅到, 化学品沾到皮肤, 化学品进眼, 化学品弄手上]
en:
  title: A chemical has splashed into eyes or on to skin
  shortTitle: Chemical in eyes or on skin
  intro: Rinse first, hospital second. Use the nearest tap or shower.
  steps:
    - command: Flood it with running water now
      detail: First brush any dry powder, such as lime or cement, off the skin with a cloth. Use cool or lukewarm water and keep the run-off away from unhurt skin.
    - command: In an eye? Hold the lids open and rinse
      detail: Tilt the head with that eye lowest and run gentle water from the nose outwards. Take out contact lenses as you rinse.
    - command: Strip off splashed clothes as you rinse
      detail: Include shoes and socks, and if you can, cut off tops so they do not touch the face. Helpers should wear gloves.
    - command: Have someone call 120 while you rinse
      detail: Say what the chemical is and where it landed. Alone, use speakerphone.
    - command: Rinse for at least 15 minutes by the clock
      detail: Carry on until the ambulance comes, for up to about 1 hour.
    - command: Take the container to hospital
      detail: A photo of the label will do. A splashed eye needs an eye doctor at once, even if it no longer hurts.
  warnings:
    - Do not rub the eyes.
    - Do not neutralise it with vinegar or baking soda. The reaction gives off heat.
    - Do not use hot water.
    - Do not apply creams or eye drops.
  keywords: [chemical burn, acid burn, acid attack, acid splash, alkali burn, bleach in eye, bleach on skin, cleaner in eye, detergent in eye, disinfectant in eye, drain cleaner on skin, oven cleaner burn, pesticide on skin, lime in eye, cement burn, caustic soda, lye, battery acid, corrosive, eyewash, flush eye, chemical in eye, chemical on skin, laundry pod in eye]
