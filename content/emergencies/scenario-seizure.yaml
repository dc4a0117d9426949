order: 6
theme: health
icon: stopwatch-outline
emergencyGroup: illness
phoneNumbers: ['120']
relatedIds: [scenario-cardiac-arrest, scenario-infant-not-breathing, scenario-low-blood-sugar, scenario-heatstroke, scenario-stroke, scenario-pregnancy-emergency]
itemIds: [seizure-first-aid, cpr-and-aed]
zh-Hans:
  title: 有人在抽搐，或孩子发烧抽了
  shortTitle: 全身抽搐
  intro: 多数抽搐几分钟内会自己停。你要做的是防止他受伤，并且计时。
  steps:
    - command: 挪开硬物，垫软头部
      detail: 把尖的、烫的东西拿远，在头下垫件衣服，松开衣领。看一眼现在几点。
    - command: 轻轻帮他侧躺
      detail: 嘴角朝向地面，让口水和呕吐物流出来。翻不动就等抽完再翻。
    - command: 首次发作或拿不准：打 120
      detail: 孕妇、糖尿病人、受了伤或在水里发作的，也马上打。孩子只抽半边身子，同样要打。
    - command: 抽满 5 分钟：打 120
      detail: 有癫痫病史的也一样。刚停又抽，或停后叫不醒、喘气费力，都要叫车。
    - command: 抽完仍没正常呼吸：心肺复苏
      detail: 叫不醒，又不喘气或只倒气，就免提打 120，把他放平。用力压胸口正中，每秒 2 下，孩子每 30 下吹 2 口气。
    - command: 陪到他完全清醒
      detail: 保持侧躺，留意呼吸。孩子过了 1 小时还格外嗜睡，或 24 小时内又抽，打 120。
  warnings:
    - 不要往嘴里放毛巾、筷子或手指。
    - 不要压住手脚或掐人中。
    - 不要在他清醒前喂水、喂药。
    - 不要靠脱衣服、浇冷水给发烧的孩子降温。
    - 不要抱着还在抽或叫不醒的孩子跑医院，应该打 120。
  keywords: [癫痫, 癫痫发作, 羊癫疯, 羊角风, 发羊吊, 脑痫, 抽风, 惊厥, 高热惊厥, 热性惊厥, 热痉挛, 小儿惊风, 发烧抽搐, 烧抽了, 宝宝抽搐, 浑身抽, 全身抽筋, 口吐白沫, 翻白眼, 两眼上翻, 牙关紧闭, 四肢僵直, 倒地抽动, 抽搐, 往嘴里塞东西, 咬舌头, 眼睛发直, 手脚抽]
en:
  title: Someone is having a seizure, with or without fever
  shortTitle: Jerking, having a fit
  intro: Most seizures, including a child's with a fever, stop within minutes. Your job is to prevent injury and time it.
  steps:
    - command: Clear the space and cushion the head
      detail: Move anything hard, sharp or hot, put clothing under the head and loosen the collar. Check the time.
    - command: Ease them on to their side
      detail: Point the mouth downwards so saliva and vomit drain. If that takes force, wait until the jerking stops.
    - command: First seizure, or not sure? Call 120
      detail: Also call at once if they are pregnant, diabetic, injured or in water, or if a child jerks on one side only.
    - command: Still going at 5 minutes? Call 120
      detail: This applies to known epilepsy too. Call as well if another starts, or they will not wake or struggle to breathe afterwards.
    - command: No normal breathing afterwards? Start CPR
      detail: If they are unresponsive with no breaths or only gasps, call 120 and lay them flat. Push hard mid-chest twice a second, giving a child 2 breaths every 30 pushes.
    - command: Stay until they are fully awake
      detail: Keep them on their side and watch their breathing. Call 120 if a child is unusually sleepy for over 1 hour or has another within 24 hours.
  warnings:
    - Do not put anything in the mouth, including your fingers.
    - Do not hold them down or try pressure points.
    - Do not give drinks or medicine until they are fully awake.
    - Do not strip a feverish child or cool them with cold water.
    - Do not run to hospital with a child who is still fitting or will not wake. Call 120.
  keywords: [epilepsy, epileptic fit, convulsion, convulsing, seizing, febrile seizure, febrile convulsion, fever seizure, child seizure, baby seizure, grand mal, tonic-clonic, foaming at the mouth, frothing, eyes rolled back, shaking uncontrollably, body jerking, twitching all over, went stiff, biting tongue, epileptic, limbs jerking]
