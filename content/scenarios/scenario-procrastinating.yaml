order: 65
theme: time
icon: hourglass-outline
itemIds: [understand-procrastination-triggers, break-down-large-tasks, make-if-then-plans, arrange-surroundings-for-habits, set-own-deadlines, question-perfectionist-pressure, use-commitment-stakes, allow-months-for-habits]
zh-Hans:
  title: 该做的事一拖再拖
  intro: 骂自己懒很少管用，不如挑一件最让你心烦的事，把开头变容易。如果同时明显低落或焦虑，先处理情绪问题。
  steps:
    - command: 说出卡在哪里
      detail: 是无聊、不知从何下手，还是怕做出来不够好？怕不够好的，问清做到哪样算过关，先出一份草稿。
    - command: 切出今天做得完的一小块
      detail: 把“写报告”缩成“打开文档，列三个小标题”。还是不想动，就再缩小一点。
    - command: 给它定好时间和地点
      detail: 写成一句话，例如“如果吃完午饭回到桌前，就列小标题”。材料提前摊开，手机放远。
    - command: 约一个人等你的结果
      detail: 告诉对方哪天交，到时没做完也把现有的发过去。中间漏了一天不用从头来，接着做就是。
  keywords: [拖延症, 不想动, 懒癌, 摆烂, 没动力, 执行力差, 不自律, 三分钟热度, 坚持不下去, ddl, 赶死线, 论文写不下去, 完美主义, 临时抱佛脚]
en:
  title: I keep putting things off
  intro: Calling yourself lazy rarely helps, so pick the task that nags you most and make it easier to start. If you are also markedly low or anxious, deal with that first.
  steps:
    - command: Name what is stopping you
      detail: Is it dull, is the way in unclear, or do you fear doing it badly? If it is fear, find out what would count as good enough and begin with a draft.
    - command: Cut off a piece you can finish today
      detail: Shrink "write the report" to "open the file and list three headings". If you still balk, make it smaller again.
    - command: Give it a time and a place
      detail: Write one sentence, such as "If I am back at my desk after lunch, I list the headings". Lay out what you need beforehand and move your phone away.
    - command: Have someone expect the result
      detail: Tell them the day, and send whatever you have when it comes. A missed day along the way does not undo anything, so just carry on.
  keywords: [procrastination, procrastinating, "can't get started", unmotivated, self-discipline, willpower, last minute, missed deadline, avoiding work, stuck on my thesis, perfectionism, never finish anything, build a habit, accountability]
