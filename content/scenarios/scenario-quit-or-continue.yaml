order: 68
theme: time
icon: git-branch-outline
itemIds: [ignore-sunk-costs, estimate-from-past-tasks, define-exit-criteria, discount-embarrassing-moments, no-late-night-decisions]
zh-Hans:
  title: 投入了很多，该不该放弃
  intro: 舍不得很正常，但已经花掉的，继续做也拿不回来。只比较今天以后的两条路：接着做还得付出什么，停下来又能去做什么。
  steps:
    - command: 算出继续的代价
      detail: 还要多少钱、多少个月，照到目前为止的真实进度估，别按一切顺利来估。
    - command: 算出停下的得失
      detail: 能退回、能转卖的记作收入，违约金记作支出，再写上腾出的时间可以做的另一件事。怕人笑话这一项少算些，别人多半没那么留意你。
    - command: 难分高下，就设最后一关
      detail: 写下一个日期和到时必须达到的数字，交给一位朋友保管。到期没达到就停，不再顺延。
    - command: 睡一觉再告诉别人
      detail: 深夜写好的辞职信、散伙消息先存着。第二天精神好的时候仍这么想，再发。
  keywords: [沉没成本, 及时止损, 不甘心, 要不要坚持, 骑虎难下, 半途而废, 纠结, 选择困难, 怎么做决定, 考研二战, 考公多年, 副业不赚钱, 项目做不下去, 停损, 躺平, 要不要辞职]
en:
  title: I've put a lot in. Should I stop?
  intro: It is natural to hate letting go, but carrying on will not bring back what is already spent. Compare only what continuing would still cost with what stopping would free you to do.
  steps:
    - command: Count the cost of carrying on
      detail: Estimate the money and months still needed from your real progress so far, not from the best case.
    - command: Weigh the gains and losses of stopping
      detail: Count refunds and resale as gains and penalties as costs, then add what else you could do with the time. Give little weight to embarrassment, as people probably notice you less than you think.
    - command: If it is close, set one last test
      detail: Write down a date and a number you must reach by then, and give it to a friend. If you miss it, stop, with no extension.
    - command: Sleep before you announce it
      detail: Keep a late-night resignation or parting message as a draft. Send it only if you feel the same when rested.
  keywords: [sunk cost, cut my losses, should I quit, give up or keep going, when to walk away, wasted years, in too deep, "can't decide", indecisive, decision making, retake the exam, failing project, side hustle losing money, pull the plug, hate my job]
