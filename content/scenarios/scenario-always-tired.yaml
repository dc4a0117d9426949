order: 62
theme: time
icon: cafe-outline
itemIds: [get-enough-sleep, afternoon-caffeine-cutoff, coffee-in-moderation, keep-naps-short, sleep-apnea-test, get-daily-daylight, drink-tea-regularly, drink-water-to-thirst]
zh-Hans:
  title: 白天总犯困，靠咖啡撑着
  intro: 没睡够就多睡，睡够了还困就去查身体，咖啡两样都解决不了。开车时眼皮发沉，马上找安全的地方停下。
  steps:
    - command: 先连着睡足 7–8 小时
      detail: 起床时间不动，把上床时间往前挪，看白天有没有好转。自认为睡 6 小时就够的人也试一试，缺觉的影响自己常常觉不出来。
    - command: 给咖啡因定量、定点
      detail: 咖啡、茶和功能饮料里的咖啡因合起来，健康成人一天最多 400 毫克、一次最多 200 毫克，孕妇全天最多 200 毫克。最后一杯离睡觉要有九个小时左右。
    - command: 午后用小睡代替续杯
      detail: 定好闹钟眯 10 分钟，最长别过半小时。正在治疗慢性失眠的人，白天通常不要小睡。
    - command: 睡够了还困，就去检查
      detail: 问问家人你夜里是否鼾声很响、会不会突然没了声息，有的话做一次睡眠监测。也请医生看看要不要验血常规和甲状腺功能。
  keywords: [好累, 没精神, 睡不醒, 嗜睡, 疲劳, 乏力, 打瞌睡, 上班想睡觉, 精力差, 提神, 眼瞓, 打呼噜, 午睡多久, 咖啡喝太多]
en:
  title: I'm always tired and running on coffee
  intro: Too little sleep needs more time in bed, and sleepiness despite enough needs a doctor; coffee fixes neither. If your eyelids droop while driving, pull over somewhere safe at once.
  steps:
    - command: Try a run of 7–8 hour nights
      detail: Keep your alarm where it is, go to bed earlier and see whether your days improve. Try it even if 6 hours feels like enough, as people often fail to notice what short sleep costs them.
    - command: Set a caffeine limit and a last cup
      detail: Counting coffee, tea and energy drinks together, a healthy adult should have at most 400 mg of caffeine a day and 200 mg at a time; in pregnancy the limit is 200 mg a day. Have the last cup about nine hours before bed.
    - command: Swap the afternoon refill for a nap
      detail: Set an alarm for 10 minutes, or half an hour at the very most. If you are being treated for chronic insomnia, you should usually skip naps.
    - command: Still sleepy? Get checked
      detail: Ask your family whether you snore loudly or seem to stop breathing, and have a sleep study if so. Ask the doctor about a blood count and thyroid tests too.
  keywords: [fatigue, exhausted, no energy, drowsy, daytime sleepiness, nodding off at work, wake up tired, afternoon slump, brain fog, how to stay awake, sleep apnea, sleep apnoea, power nap, too much coffee]
