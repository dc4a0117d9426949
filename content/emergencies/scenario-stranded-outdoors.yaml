order: 6
theme: safety
icon: snow-outline
emergencyGroup: hazard
phoneNumbers: ['110', '120', '119']
relatedIds: [scenario-cardiac-arrest, scenario-heatstroke, scenario-flood, scenario-snakebite, scenario-carbon-monoxide]
itemIds: [stay-put-when-lost, hypothermia-first-aid]
zh-Hans:
  title: 困在野外，或有人冻得发抖
  shortTitle: 野外被困、冻得发抖
  intro: 别再乱走，先求救，再保暖。发抖、走不稳、犯迷糊就是失温。
  steps:
    - command: 先发定位，再打 110
      detail: 把位置发给亲友，报警时说清人数和伤情。有人失温，同时打 120。
    - command: 就近躲开风雨，留在原地
      detail: 有车就守着车，天热用它遮阳。避开河滩和沟底，水省着喝，但别硬忍。
    - command: 脱掉湿衣，把人裹严
      detail: 擦干后包上睡袋、干衣服或保温毯，头也包住、露出脸，身下垫上背包。先暖胸腹，搬动要轻。
    - command: 清醒能咽，才给热甜饮
      detail: 巧克力等高热量的食物也行。人还很冷却不抖了，是在加重，马上告诉救援人员。
    - command: 叫不醒、没正常呼吸：心肺复苏
      detail: 让他仰躺，双手叠在胸口正中用力压，每秒 2 下。同伴轮流做，坚持到救援来。
    - command: 发信号让人找到你
      detail: 用镜子反光，或按三短、三长、三短呼喊，隔 1 分钟再来。能安全生火，就点三堆摆成三角形。
  warnings:
    - 不要丢下车或同伴去找路。
    - 不要喝酒取暖。
    - 不要搓他的手脚，或用热水泡。
    - 不要给迷糊的人喂吃喝。他昏睡时，轻轻帮他侧躺。
    - 不要在排气管被雪堵住或车窗紧闭时发动车子取暖。
  keywords: [失温, 低体温, 低温症, 冻僵了, 冻坏了, 冻晕了, 冻得说不清话, 冻伤, 野外迷路, 山里迷路, 爬山迷路, 徒步被困, 困在山上, 下不了山, 行山迷路, 山难, 沙漠迷路, 无人区抛锚, 戈壁陷车, 大雪被困, 暴风雪, 野外求救, 求救信号, SOS, 山里走不出去, 爬山走散, 掉下山崖, 山里被困, 进山出不来]
en:
  title: We're stranded outdoors, or someone is dangerously cold
  shortTitle: Stranded or freezing outdoors
  intro: Stop wandering, call for help, then get warm. Shivering, stumbling and confusion mean hypothermia.
  steps:
    - command: Send your location, then call 110
      detail: Message it to a friend, and tell the police how many you are and who is hurt. Call 120 too for hypothermia (失温).
    - command: Shelter close by and stay put
      detail: Stay with any vehicle, use its shade in the heat and keep out of riverbeds. Make your water last, but do not go thirsty.
    - command: Remove wet clothes and wrap them up
      detail: Dry them and use a sleeping bag, dry layers or a foil blanket, covering the head but not the face, with a rucksack underneath. Warm the trunk first and move them gently.
    - command: Alert and swallowing? Give a warm sweet drink
      detail: Chocolate or other high-energy food also helps. If shivering stops while they are still cold they are getting worse, so tell the rescuers.
    - command: Unresponsive, not breathing normally? CPR
      detail: Lay them face up and push hard on the centre of the chest, twice a second. Take turns until rescue arrives.
    - command: Signal so that searchers can find you
      detail: Flash a mirror, or shout three short, three long and three short calls, then repeat after 1 minute. If it is safe, light three fires in a triangle.
  warnings:
    - Do not leave the vehicle or the group to look for a way out.
    - Do not drink alcohol for warmth.
    - Do not rub their limbs or put them in hot water.
    - Do not give food or drink to anyone who is confused. If they are drowsy, ease them on to their side.
    - Do not run the engine for warmth with snow blocking the exhaust or every window shut.
  keywords: [hypothermia, hypothermic, freezing to death, can't stop shivering, stopped shivering, cold and confused, cold exposure, frostbite, lost hiking, lost in the mountains, lost in the woods, lost in the desert, stuck on a mountain, broke down in the desert, stuck in snow, blizzard, mountain rescue, search and rescue, distress signal, SOS, lost the trail, stranded outdoors, injured on a hike]
