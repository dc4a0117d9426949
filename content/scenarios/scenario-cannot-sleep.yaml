order: 61
theme: time
icon: moon-outline
itemIds: [fixed-wake-time, afternoon-caffeine-cutoff, screens-off-before-bed, get-daily-daylight, calm-with-cyclic-sighing, cbt-for-insomnia, sleep-apnea-test, melatonin-limits]
zh-Hans:
  title: 晚上总是睡不着
  intro: 只是最近没睡好，先固定起床时间，把作息调回来。拖了几个月的失眠需要治疗，褪黑素帮不上多少忙。
  steps:
    - command: 躺着没睡意，就先起来
      detail: 到床以外的地方安静坐一会儿，别拿手机，困了再回去。心里绷得紧，可以吸两口气、慢慢呼一口，重复几分钟。
    - command: 明早照常起，不赖床
      detail: 周末也用同一个闹钟。起来后见见天光，把困意攒到晚上。
    - command: 咖啡因和屏幕都提早停
      detail: 按十一点睡来算，咖啡、茶、奶茶喝到下午两点为止。上床前一小时，把手机送到别的房间充电。
    - command: 满 3 个月，就去治疗
      detail: 一周至少 3 晚睡不好、白天也受影响的，到睡眠科或心理科问失眠认知行为治疗。打呼憋气或白天极困的，先查睡眠呼吸暂停；安眠药的加减都要经过医生。
  keywords: [入睡困难, 半夜醒, 早醒, 睡眠浅, 多梦, 翻来覆去, 整夜没睡, 睡眠质量差, 怎么快速入睡, 助眠, 作息乱, 生物钟, 瞓唔着, CBT-I, 失眠]
en:
  title: I can't get to sleep at night
  intro: After a few bad nights, reset your routine by getting up at a fixed time. Insomnia that has run for months needs treatment, and melatonin does little for it.
  steps:
    - command: If you are wide awake, leave the bed
      detail: Sit quietly somewhere else, without your phone, until you feel sleepy. If you are tense, spend a few minutes taking two breaths in and one slow breath out.
    - command: Get up on time, with no lie-in
      detail: Use the same alarm at weekends. Get some daylight and save your sleepiness for the evening.
    - command: Stop caffeine and screens earlier
      detail: For an 11 pm bedtime, finish coffee, tea and milk tea by 2 pm. An hour before bed, put the phone on charge in another room.
    - command: After 3 months, get it treated
      detail: If 3 or more nights a week are bad and your days suffer, ask a sleep or psychology clinic about cognitive behavioural therapy for insomnia. Snoring with pauses in breathing or extreme daytime sleepiness needs an apnoea test first, and any change to sleeping pills needs a doctor.
  keywords: [sleepless, trouble sleeping, lying awake, tossing and turning, waking at 3am, waking too early, light sleeper, racing mind, fall asleep faster, sleep aid, sleep hygiene, body clock, sleep schedule, CBT-I, insomnia]
