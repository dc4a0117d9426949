order: 64
theme: time
icon: phone-portrait-outline
itemIds: [cap-scrolling-time, silence-phone-notifications, screens-off-before-bed, arrange-surroundings-for-habits, limit-social-comparison-feeds, schedule-news-reading, skip-blue-light-glasses]
zh-Hans:
  title: 一拿起手机就放不下
  intro: 每次都靠自制力太难，不如花几分钟改设置，让刷手机变麻烦一点。不必戒掉手机，只对付刷完让你后悔的那一两个应用。
  steps:
    - command: 给最耗时间的应用设限
      detail: 现在打开屏幕使用时间，看谁排在最上面。设了限额还总点忽略，就把密码交给家人管。
    - command: 关掉不必要的通知
      detail: 视频、购物、游戏和新闻的推送全关掉，留下重要的来电和灾害预警。
    - command: 把充电器搬出卧室
      detail: 睡前一小时插上就不再碰，叫早交给闹钟。白天要专心时，也把它放到得起身才拿得到的地方。
    - command: 在手边放一样替代品
      detail: 想好空下来做什么，把那本书或那双鞋摆在平时刷手机的位置，不然很容易只是换个应用。
  keywords: [手机成瘾, 手机依赖, 戒手机, 网瘾, 刷抖音, 短视频上瘾, 小红书, 停不下来, 滑手机, 低头族, 睡前玩手机, 报复性熬夜, 浪费时间, 眼睛累]
en:
  title: I can't put my phone down
  intro: Stopping by willpower every time is hard, so spend a few minutes making the phone less convenient. You need not give it up, only rein in the one or two apps you regret afterwards.
  steps:
    - command: Limit the app that takes most time
      detail: Open your screen time report now and see which it is. If you keep dismissing the limit, let someone at home hold the passcode.
    - command: Silence needless notifications
      detail: Turn off alerts from video, shopping, game and news apps. Keep important calls and disaster warnings.
    - command: Move the charger out of the bedroom
      detail: Plug in an hour before bed, leave it there and wake to an alarm clock. When you need to concentrate by day, put the phone where you must stand up to reach it.
    - command: Put something else within reach
      detail: Decide what the spare time is for, and leave that book or those trainers where you usually scroll. Otherwise you may only switch apps.
  keywords: [phone addiction, smartphone habit, doomscrolling, endless scrolling, TikTok, Douyin, short videos, social media, digital detox, glued to my phone, scrolling in bed, bedtime procrastination, wasting time, eye strain]
