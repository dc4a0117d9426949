order: 66
theme: time
icon: notifications-off-outline
itemIds: [block-interruptions, silence-phone-notifications, batch-messages, single-task-at-work, fewer-shorter-meetings, reduce-office-noise, decline-draining-requests]
zh-Hans:
  title: 上班总被消息和会议打断
  intro: 打断只有几秒，找回思路却要久得多。不必整天失联，先每天争取一段完整的时间，并让同事知道急事怎么找你。
  steps:
    - command: 在日历上占住一段时间
      detail: 留给当天最费脑的那件事，告诉大家你几点回来、等不了就打电话。工位太吵就借一间空会议室。
    - command: 消息集中到几个时段回
      detail: 先试早、中、晚各一次，其余时候关掉弹窗，手机收进抽屉。岗位要求随叫随到的，先和同事商量轮流值守。
    - command: 接会议邀请前，先要议题
      detail: 只是同步进度的，问问能不能改成文字。想取消例会，要先和上级、同事说好。
    - command: 被叫走前，留一句话给自己
      detail: 写下刚做到哪里、下一步是什么，回来先看这一句，别顺手去翻群。
  keywords: [无法专注, 注意力不集中, 分心, 效率低, 工作群, 微信消息太多, 钉钉, 飞书, 秒回, 开不完的会, 同事老找我, 办公室太吵, 深度工作, 时间碎片化]
en:
  title: Messages and meetings break up my day
  intro: An interruption takes seconds, but finding your place again takes far longer. Claim one unbroken stretch a day, and make sure colleagues know how to reach you if it is urgent.
  steps:
    - command: Reserve a block in your calendar
      detail: Give it to the day's hardest task, and tell people when you will be back and to ring if it cannot wait. Borrow an empty meeting room if your desk is noisy.
    - command: Answer messages in batches
      detail: Try morning, midday and late afternoon, with pop-ups off and your phone in a drawer in between. If your job is to be available, first agree to take turns with colleagues.
    - command: Ask for an agenda before accepting
      detail: If it is only a progress update, ask whether it could be written instead. Get your manager's and colleagues' agreement before dropping a regular meeting.
    - command: Leave yourself a note when called away
      detail: Jot down where you were and what comes next. Read that first when you return, before any group chat.
  keywords: ["can't focus", "can't concentrate", distracted, constant pings, too many emails, WeChat work groups, DingTalk, Slack, back-to-back meetings, chatty coworkers, open-plan office, deep work, multitasking, productivity]
