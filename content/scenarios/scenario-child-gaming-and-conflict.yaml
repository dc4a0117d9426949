order: 122
theme: family
icon: game-controller-outline
itemIds: [discipline-without-hitting, assess-gaming-impact, refund-child-app-spending, teach-children-scam-rule, take-parenting-course, avoid-closed-discipline-camps]
zh-Hans:
  title: 孩子迷上游戏，我总发火
  intro: 玩得多不一定是成瘾，要看睡觉、功课和出门活动有没有被挤掉。别靠打骂，更别送封闭式的“戒网瘾”学校，那里出过人命。
  steps:
    - command: 自己消了气再开口
      detail: 想吼、想动手的时候先走开。回来后只说他做的那件事，不给他贴“没出息”之类的标签。
    - command: 观察一周，先改一样
      detail: 记下他几点睡、作业交没交、出没出门，挑受影响最大的一项商量规矩。网游只在周五到周日和法定节假日的 20–21 点对未成年人开放，别的时段也能玩，就查查他用的是谁的账号。
    - command: 偷充的大钱去申请退
      detail: 账号先别注销，把账单和能说明是孩子操作的记录交给平台，被拒就打 12315。钱是被人骗走的，立即打 110。
    - command: 管不动，就找正规的帮助
      detail: 向学校或社区打听连上几周、带演练的家长课。孩子的生活已经全乱了还停不下来的，去儿童心理科或精神科评估。
    - command: 已送进封闭机构的，接回来
      detail: 见面后单独问问他在里面的经历。有挨打或被关禁闭的事，就报警。
  keywords: [沉迷游戏, 游戏上瘾, 孩子玩手机, 手机不离手, 打机, 打电动, 熬夜打游戏, 孩子不听话, 叛逆期, 吼孩子, 打了孩子, 亲子关系, 未成年退款, 孩子氪金, 特训学校]
en:
  title: My child's gaming makes me lose my temper
  intro: Long hours need not mean addiction, so check whether games are displacing sleep, schoolwork and going out. Do not shout or hit, and never use a locked “internet addiction” school, which can be fatal.
  steps:
    - command: Calm down before you speak
      detail: Walk away when you feel like yelling or lashing out. When you come back, talk about what they did without labels such as “useless”.
    - command: Watch for a week, then change one thing
      detail: Note bedtimes, homework and time outside, and agree a rule for whichever suffers most. Online games may admit minors only from 8 to 9 pm on Fridays, weekends and public holidays, so check whose account they use at other times.
    - command: Reclaim large secret purchases
      detail: Keep the account open, send the platform the bills and proof that your child made them, and call 12315 if it refuses. If a scammer took the money, call 110 at once.
    - command: Get proper help if nothing shifts
      detail: Ask the school or community centre about a parenting course with several weeks of practice. If daily life has fallen apart and they still cannot stop, get an assessment from child psychology (儿童心理科) or psychiatry.
    - command: Bring them home from any locked camp
      detail: Ask in private what happened there. Go to the police if they were beaten or confined.
  keywords: [video game addiction, gaming disorder, always on the phone, glued to screens, up all night gaming, kid won't listen, rebellious teenager, yelling at my kid, smacked my child, spanking, parenting help, in-app purchase refund, child spent my money, boot camp]
