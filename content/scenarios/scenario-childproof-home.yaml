order: 39
theme: safety
icon: lock-closed-outline
itemIds: [install-window-guards, swallowed-battery-or-magnets, discard-expired-medicine, supervise-children-near-water, test-baby-bath-water, avoid-wheeled-baby-walkers, smoke-and-co-alarms]
zh-Hans:
  title: 孩子会爬了，家里防什么
  intro: 大人总有转身的时候，所以要先改屋子。从窗户和阳台做起：装上护栏或限位器，挪开能垫脚的家具，别指望纱窗；再把纽扣电池、磁力珠和药收到孩子拿不到的地方。洗澡则只能靠人守着，先试水温，中途一步也不离开。
  keywords: [宝宝居家安全, 儿童安全锁, 刚会走路, 学步期, 到处乱爬, 什么都往嘴里塞, 防坠楼, 防护网, 窗花, 巴克球, 防误食, 防烫, 学步车, 螃蟹车]
en:
  title: My child is crawling. What needs fixing?
  intro: "Every adult looks away sometimes, so change the home first. Fit guards or restrictors to windows and balconies, since an insect screen will not hold a child, move climbable furniture away, and put button batteries, magnetic beads and medicines out of reach. Bath time depends on you alone: test the water and stay for every second."
  keywords: [childproofing, babyproofing, toddler safety, started walking, climbs on everything, puts everything in mouth, window locks, child lock, coin cell, buckyballs, prevent scalds, baby walker, playpen, visiting grandparents]
