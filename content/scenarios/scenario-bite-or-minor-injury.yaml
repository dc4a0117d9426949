order: 37
theme: safety
icon: paw-outline
itemIds: [animal-bite-rabies-care, dirty-wound-tetanus-check, save-knocked-out-tooth, immobilize-suspected-fracture, remove-tick-safely, stop-severe-bleeding, snakebite-first-aid]
zh-Hans:
  title: 被咬了、扎了或磕伤了
  intro: 猫狗抓咬、扎得深或沾了脏东西的伤，再小也要当天就医；磕掉了牙立刻找牙医。血止不住或被蛇咬了，直接打 120。
  steps:
    - command: 猫狗抓咬：先洗 15 分钟
      detail: 交替用肥皂水和流动的清水冲，洗完别包扎，当天去狂犬病门诊。抓痕没出血、咬人的是自家宠物，或者已经拖了几天，也都要去。
    - command: 扎伤、脏伤口：问破伤风针
      detail: 当天找医生清创，要不要打针由他看伤口和你的接种史来定。记不得上次什么时候打的，就直说记不得。
    - command: 整颗牙掉了：带上它找牙医
      detail: 别碰牙根，恒牙能放回牙窝就放回去，不行就用牛奶泡着，立刻出发。乳牙或分不清的不要往回插；人不清醒时也别插，先打 120。
    - command: 手脚摔伤：当作骨折固定
      detail: 保持受伤时的姿势托稳，隔着布冰敷，一次不超过 20 分钟，然后去拍片。伤在大腿、看得出变形、肿痛很重或脸白冒冷汗的，打 120；摔后腰背疼的也要打，不要搬动。
    - command: 蜱虫叮着：贴着皮肤夹出来
      detail: 用细镊子稳稳地直拔，不拧也不烫。记下日期，几周内发烧或起疹就去医院，主动提起这次叮咬。
  keywords: [被狗咬, 被猫抓, 狂犬疫苗, 疯狗症, 踩到钉子, 生锈铁钉, 切到手, 划破了, 擦伤, 门牙磕掉, 崴脚, 扭伤, 草爬子, 壁虱]
en:
  title: I have a bite, cut or minor injury
  intro: Animal bites, scratches and deep or dirty cuts need a doctor today, however small, and a knocked-out tooth needs a dentist now. For bleeding that will not stop or a snakebite, call 120.
  steps:
    - command: "Cat or dog: wash for 15 minutes"
      detail: Switch between soapy water and running water, leave the wound uncovered and get to a rabies clinic (狂犬病门诊) today. Go even if the scratch did not bleed, the pet is your own or days have passed.
    - command: "Deep or dirty cut: ask about tetanus"
      detail: Have it cleaned today by a doctor, who will decide on an injection from the wound and your vaccination history. If you cannot remember your last dose, say so.
    - command: "Whole tooth out: take it to a dentist"
      detail: Without touching the root, put an adult tooth back in its socket, or carry it in milk, and leave at once. Do not put back what may be a baby tooth; if the person is not fully conscious, leave the tooth out and call 120.
    - command: "Hurt arm or leg: treat it as broken"
      detail: Support it as it lies, apply wrapped ice for up to 20 minutes at a time and go for an X-ray. Call 120 for an injured thigh, a misshapen limb, severe pain and swelling or pale, clammy skin; if their back hurts after a fall, call without moving them.
    - command: "Tick: grip it close to the skin"
      detail: Draw it straight out with fine tweezers, with no twisting or burning. Note the date, and if a fever or rash follows within weeks, see a doctor and mention the bite.
  keywords: [dog bit me, cat scratched me, rabies shot, stray animal, stepped on a nail, rusty metal, tetanus jab, cut my finger, graze, puncture, lost a front tooth, twisted ankle, sprain, fracture]
