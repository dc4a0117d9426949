order: 63
theme: time
icon: cloudy-night-outline
itemIds: [seek-care-before-work, recover-sleep-next-night, keep-naps-short, limit-night-shift-years, calculate-overtime-pay, cap-weekly-work-hours, no-late-night-decisions]
zh-Hans:
  title: 经常加班、上夜班
  intro: 排班一时改不了，就先保住睡眠，再把工时记下来。突然胸痛或难受得厉害，就地打 120，别撑到下班，也别为算工伤赶去单位。
  steps:
    - command: 缺的觉别攒到周末
      detail: 偶尔熬了一晚，第二天就早一两个小时上床。下夜班白天睡的，回家路上戴墨镜，犯困就别开车，房间用遮光帘挡严。
    - command: 每个月存一次工时记录
      detail: 排班表、打卡和派活的消息都截图。标准工时制下，平日加班至少给 1.5 倍工资，没补休的休息日 2 倍，法定节日 3 倍。
    - command: 拿着记录去谈任务
      detail: 请上级定哪些先做、哪些往后放。加班费不给的，可以向劳动监察投诉。
    - command: 想好夜班上到哪一年
      detail: 研究里夜班年头越长，心血管病越多，所以有转白班的机会要认真考虑。至于辞不辞职，睡足一觉再决定。
  keywords: ['996', 熬夜, 通宵, 倒班, 三班倒, 两班倒, 轮班, 大夜班, 日夜颠倒, 过劳, 怕猝死, 爆肝, OT, 怎么补觉]
en:
  title: I often work late or on night shifts
  intro: If the rota cannot change, protect your sleep and record your hours. For sudden chest pain or severe illness, call 120 where you are; do not finish the shift or struggle in for a work injury claim.
  steps:
    - command: Do not save lost sleep for the weekend
      detail: After the odd late night, bring the very next bedtime forward by an hour or two. If you sleep by day after a shift, wear sunglasses on the way home, do not drive if drowsy, and black out the room.
    - command: Save your hours every month
      detail: Take screenshots of rotas, clock-ins and messages assigning work. On standard hours, you are owed at least 1.5 times pay for weekday overtime, double for rest days with no day off in return, and triple for statutory holidays.
    - command: Take the record to your manager
      detail: Agree on what must be done now and what can slip. Unpaid overtime can be reported to the labour inspectorate (劳动监察).
    - command: Decide how many years of nights to do
      detail: Studies link more years on nights with more cardiovascular disease, so take any chance of day work seriously. Leave the question of resigning until you have slept properly.
  keywords: ['996', long hours, overwork, all-nighter, staying up late, shift work, rotating shifts, graveyard shift, sleep debt, catch up on sleep, burnout, karoshi, OT, work-life balance]
