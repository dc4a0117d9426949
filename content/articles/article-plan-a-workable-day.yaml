order: 4
topic: time
icon: sunny-outline
itemIds:
  - fixed-wake-time
  - get-enough-sleep
  - get-daily-daylight
  - estimate-from-past-tasks
  - silence-phone-notifications
  - batch-messages
  - keep-naps-short
  - afternoon-caffeine-cutoff
  - break-up-sitting
  - cap-weekly-work-hours
  - screens-off-before-bed
  - cbt-for-insomnia
  - sleep-apnea-test
  - make-if-then-plans
links:
  - url: https://doi.org/10.1093/sleep/26.2.117
    label:
      zh-Hans: 连续少睡的随机试验（2003）
      en: Trial of repeated short sleep, 2003
  - url: https://doi.org/10.1016/j.smrv.2023.101764
    label:
      zh-Hans: 咖啡因与睡眠的汇总分析（2023）
      en: Review of caffeine and sleep, 2023
  - url: https://doi.org/10.1111/ecoj.12166
    label:
      zh-Hans: 工时与产出的研究（2015）
      en: Study of the productivity of working hours, 2015
zh-Hans:
  title: 从起床到熄灯：排出不透支的一天
  body: |
    多数日程表先填满任务，再把剩下的时间留给睡觉，于是今天做不完的事，总要靠透支明天的精力来补。想排出能天天重复的一天，顺序得倒过来：先定两头，再看中间装得下多少。

    ## 先把两头钉住

    挑一个[周末也守得住的起床时间](app://item/fixed-wake-time)，往前留出[七到八小时睡眠](app://item/get-enough-sleep)。下面以七点起、十一点睡为例，你可以整体前后挪。别拿“我睡六小时也没事”来讨价还价：一项小型试验里，连续两周这样睡的人测验成绩不断下滑，自己却没觉得越来越困。感觉在这件事上靠不住，所以才要靠钟点。

    ## 上午：少排一点，守住一段

    起床后拉开窗帘，上班路上[在户外走十几分钟](app://item/get-daily-daylight)，让身体知道一天开始了。坐下以后，先选出今天最要紧的一件事，并[照上次实际花的时间](app://item/estimate-from-past-tasks)给它留位置。上一份报告写了三小时，这一份就别只排一小时。晚上的加班，常常在早上这一步就注定了。

    留出的时间还得完整。把[手机静音收进抽屉](app://item/silence-phone-notifications)，只放行不能错过的来电；邮件和不急的群消息[集中到三个时段](app://item/batch-messages)看，并告诉同事急事打电话。这些做法的依据多是小规模实验，好在试一周不花钱，合不合适自己就能看出来。

    ## 下午：别向今晚借精神

    午后犯困是全天的岔路口。一条路是再来一杯咖啡，夜里睡得少，明天更困，再多喝一杯。另一条是定好闹钟[眯十分钟](app://item/keep-naps-short)，最多不过半小时。咖啡因退得很慢，一小杯也要和就寝隔开近九个小时，所以十一点睡的人，[最后一杯放在两点之前](app://item/afternoon-caffeine-cutoff)，奶茶和浓茶同样算数。

    这段时间适合安排不太费脑、又能[让你离开椅子](app://item/break-up-sitting)的事：站着打电话，走过去找同事，下楼取件。再把回家的一段路改成快走或骑车，运动就不必都挤到晚上。

    ## 傍晚：到点收工

    事情不会自己做完，下班只能由钟点决定。[工时长到一定程度](app://item/cap-weekly-work-hours)，多出来的钟头就换不到多少成果；一份对百年前工厂记录的分析里，每周干 70 小时和 56 小时的产量相差无几。你的界线未必在那里，但如果天天超时，就该带上记录，请上级排出任务的先后。走之前写下明早的第一步，免得整晚惦记。

    十点，把[手机留在卧室外充电](app://item/screens-off-before-bed)。很多人舍不得睡，是因为这时才轮到属于自己的时间。那就把想看的剧、想聊的天正式排在晚饭之后，别让它们只能去抢睡眠。

    ## 乱了一天以后

    总会有孩子发烧、项目告急的日子。第二天尽量照常起，当晚早些睡，不必推倒重来。轮班或夜里要照顾人的，也不用硬套这些钟点，从自己能睡的那一段往回推就好。

    也有些累不是日程造成的。时间留够了却每周至少三晚睡不好，持续三个月，白天也受影响，该去[治疗失眠](app://item/cbt-for-insomnia)，这时通常连午觉也要停。睡得不少却整天犯困，夜里还[打呼、憋气](app://item/sleep-apnea-test)，同样要看医生，别怪自己不够自律。

    不要明天就全部照做。先挑一处，写成一句[“如果……就……”](app://item/make-if-then-plans)，比如“如果十点的闹钟响了，就把手机插到客厅”。等它不再费劲，再加下一处。
  keywords: [作息表, 时间管理, 日程安排, 每日计划, 精力管理, 自律, 早睡早起, 总是很累, 时间不够用, 报复性熬夜, 调整作息, 工作生活平衡, 效率低]
en:
  title: 'From waking to lights out: a day you can keep up'
  body: |
    Most schedules put the tasks in first and give sleep whatever is left, so today's overflow is paid for with tomorrow's energy. A day you can repeat is built the other way round: fix both ends, then see what fits between them.

    ## Fix the two ends

    Choose [a waking time you can keep at weekends](app://item/fixed-wake-time) and count back [seven to eight hours](app://item/get-enough-sleep). This example has you up at 7 am and in bed at 11 pm, so shift it to suit. Do not bargain on the grounds that six hours feels fine. In one small trial, people who slept that little for two weeks kept getting worse at tests without feeling steadily sleepier. Trust the clock over the feeling.

    ## Morning: plan less and protect it

    Open the curtains and spend [a quarter of an hour outdoors](app://item/get-daily-daylight) on the way to work, to tell your body that the day has begun. At your desk, pick the one thing that matters most and allow it [as long as it really took last time](app://item/estimate-from-past-tasks). If the last report needed three hours, do not give this one an hour. A late evening is often decided at this moment.

    That time also needs to stay in one piece. [Silence your phone and put it away](app://item/silence-phone-notifications), letting through only essential calls. Read email and routine chats [at three set times](app://item/batch-messages), and ask colleagues to ring if something is urgent. The evidence here comes mostly from small experiments, but a week's trial costs nothing.

    ## Afternoon: do not borrow from tonight

    The slump after lunch is where the day divides. One path is another coffee, a shorter night and a worse slump tomorrow. The other is an alarm and [a ten-minute nap](app://item/keep-naps-short), or half an hour at most. Even a small coffee needs nearly nine hours before bed, so [finish your last by 2 pm](app://item/afternoon-caffeine-cutoff), and count milk tea and strong tea too.

    These hours suit lighter jobs that [get you out of your chair](app://item/break-up-sitting), such as taking a call standing up or walking over to a colleague. Cycle or walk briskly for part of the journey home, and exercise need not all come out of your evening.

    ## Evening: stop on time

    Work never runs out, so the clock has to end it. [Beyond a certain point, extra hours add little](app://item/cap-weekly-work-hours): in factory records from a century ago, a 70-hour week produced about as much as a 56-hour one. Your limit may differ, but if you overrun daily, take a record to your manager and discuss priorities. Before leaving, write down tomorrow's first step so that you need not carry it all evening.

    At ten, [put your phone on charge outside the bedroom](app://item/screens-off-before-bed). Many people resist bed because this is the first time all day that feels like their own. Give the series or the chat a proper slot after dinner, so that it does not have to compete with sleep.

    ## When a day goes wrong

    Children get fevers and projects hit trouble. Get up as usual if you can, go to bed earlier that night and carry on. If you work shifts or care for someone at night, ignore these clock times and count back from whenever you can sleep.

    Some tiredness is not a scheduling problem. If you allow enough time yet sleep badly at least three nights a week for three months, and your days suffer, seek [insomnia treatment](app://item/cbt-for-insomnia), which usually rules out naps. Constant sleepiness with [snoring and pauses in breathing](app://item/sleep-apnea-test) also needs a doctor rather than more discipline.

    Do not attempt all of this tomorrow. Pick one change and write it as [an if-then plan](app://item/make-if-then-plans): “If the ten o'clock alarm rings, I leave my phone in the living room.” Once that takes no effort, add the next.
  keywords: [daily routine, time management, day planner, time blocking, energy management, self-discipline, morning routine, always tired, not enough time, bedtime procrastination, work-life balance, productivity, burnout]
