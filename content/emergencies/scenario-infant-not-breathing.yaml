order: 1
theme: family
icon: fitness-outline
emergencyGroup: child
phoneNumbers: ['120']
hasPacer: true
relatedIds: [scenario-infant-choking, scenario-cardiac-arrest, scenario-newborn-danger-signs, scenario-drowning, scenario-seizure]
itemIds: [infant-cpr]
zh-Hans:
  title: 婴儿没反应，没有正常呼吸
  shortTitle: 婴儿叫不醒、没呼吸
  intro: 以下用于不满 1 岁的宝宝。按压和吹气都要做，拿不准就开始。
  steps:
    - command: 拍脚底，看有没有呼吸
      detail: 最多看 10 秒：没反应，又不喘气或只是偶尔倒气，就往下做。呼吸正常的不用按，侧抱着打 120。
    - command: 打 120，开免提
      detail: 有别人就让他打，你马上动手。只有你又没法免提，先做 1–2 分钟再打。
    - command: 两个拇指放在胸口正中
      detail: 让宝宝仰躺在桌面或地上，两手环住胸部。环不住就用一只手的掌根。
    - command: 快压 30 下
      detail: 压下约 4 厘米，每秒 2 下。每次都让胸口弹回来。
    - command: 包住口鼻，轻吹 2 口
      detail: 嘴里有看得见的东西先取出。头放平，下巴稍抬，吹到胸口微微鼓起就够。
    - command: 压 30 吹 2，不停重复
      detail: 两个人配合就改成压 15 下、吹 2 口，实在不会吹就一直压。做到宝宝正常呼吸或急救人员接手。
    - command: 有 AED：开机照语音做
      detail: 让别人去取 AED（除颤器），你别停手。电极片胸前、背后各贴一片，没有儿童的就用成人的。
  warnings:
    - 不要摇晃宝宝。
    - 不要把头使劲往后仰，或用力猛吹。
    - 不要花时间摸脉搏。
    - 不要停下抢救，抱着往医院跑。
  keywords: [婴儿心肺复苏, 婴儿 CPR, 宝宝没呼吸, 宝宝不喘气, 宝宝没气了, 宝宝没反应, 宝宝叫不醒, 宝宝没心跳, 宝宝脸发紫, 宝宝嘴唇发青, 宝宝全身发软, 宝宝昏迷, 新生儿不呼吸, 婴儿窒息, 婴儿猝死, 被子捂住, 趴睡闷到, 婴儿溺水, 婴儿人工呼吸, BB 冇呼吸, 宝宝闷住]
en:
  title: A baby is unresponsive and not breathing normally
  shortTitle: Baby limp, not breathing
  intro: This is for babies under 1. They need both pushes and breaths, and if in doubt you should start.
  steps:
    - command: Tap the foot and look for breathing
      detail: Take 10 seconds at most, then follow the steps below if there is no response and no breathing or only gasps. If breathing is normal, just hold the baby on their side and call 120.
    - command: Call 120 on speakerphone
      detail: If someone else can call, start at once. Alone with no speakerphone, give 1–2 minutes of CPR before calling.
    - command: Put both thumbs on the centre of the chest
      detail: Lay the baby face up on a table or the floor and circle the chest with your hands. If your hands do not reach round, use the heel of one hand.
    - command: Push fast 30 times
      detail: Go about 4 cm deep, twice a second. Let the chest rise each time.
    - command: Give 2 gentle breaths over mouth and nose
      detail: First remove anything you can see in the mouth. Keep the head level, lift the chin slightly, seal your lips over mouth and nose and blow just until the chest rises.
    - command: Keep repeating 30 pushes and 2 breaths
      detail: With two rescuers, use 15 pushes to 2 breaths, and if you really cannot give breaths, keep pushing. Continue until the baby breathes normally or the crew takes over.
    - command: AED nearby? Switch it on and follow its voice
      detail: Keep going while someone else fetches the AED (defibrillator). Put one pad on the chest and one on the back, using adult pads if there are no child ones.
  warnings:
    - Do not shake the baby.
    - Do not tip the head far back or blow hard.
    - Do not lose time feeling for a pulse.
    - Do not stop CPR to run to hospital.
  keywords: [baby CPR, infant CPR, newborn CPR, baby not breathing, baby stopped breathing, newborn not breathing, baby won't wake up, baby unconscious, baby not responding, baby turning blue, baby blue lips, floppy baby, baby lifeless, baby no heartbeat, baby suffocated, baby smothered, baby drowned, cot death, crib death, infant resuscitation, baby gone grey]
