order: 39
theme: safety
icon: lock-closed-outline
itemIds: [install-window-guards, swallowed-battery-or-magnets, discard-expired-medicine, supervise-children-near-water, test-baby-bath-water, avoid-wheeled-baby-walkers, smoke-and-co-alarms]
zh-Hans:
  title: 孩子会爬了，家里防什么
  intro: 先给窗户和阳台装上护栏或限位器，纱窗挡不住孩子。纽扣电池、磁力珠和药都收到他拿不到的地方，洗澡时一步也别离开。
  keywords: [宝宝居家安全, 儿童安全锁, 刚会走路, 学步期, 到处乱爬, 什么都往嘴里塞, 防坠楼, 防护网, 窗花, 巴克球, 防误食, 防烫, 学步车, 螃蟹车]
en:
  title: My child is crawling. What needs fixing?
  intro: Fit guards or restrictors to windows and balconies first, as an insect screen will not hold a child. Keep button batteries, magnetic beads and medicines out of reach, and never step away at bath time.
  keywords: [childproofing, babyproofing, toddler safety, started walking, climbs on everything, puts everything in mouth, window locks, child lock, coin cell, buckyballs, prevent scalds, baby walker, playpen, visiting grandparents]
