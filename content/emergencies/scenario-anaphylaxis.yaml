order: 3
theme: health
icon: medical-outline
emergencyGroup: illness
phoneNumbers: ['120']
relatedIds: [scenario-cardiac-arrest, scenario-adult-choking, scenario-infant-not-breathing]
itemIds: [anaphylaxis-first-aid, cpr-and-aed]
zh-Hans:
  title: 进食、用药或被蜇后喘不上气
  shortTitle: 嘴唇肿、喘不上气
  intro: 突然憋气、喉咙紧、唇舌肿或快晕倒，有一样就当严重过敏，不必等出疹子。
  steps:
    - command: 有肾上腺素笔：马上打
      detail: 照笔身的图示，帮他扎在大腿中段外侧，薄裤子不用脱。没有笔，直接打 120。
    - command: 打 120，说过敏性休克
      detail: 讲清刚接触了什么、有没有用笔。有两个人就一个打针，一个打电话。
    - command: 让他躺下，把腿垫高
      detail: 躺着憋气就慢慢扶他坐起。孕妇朝左侧躺，昏迷但呼吸正常的人也要侧躺。
    - command: 停止接触引起过敏的东西
      detail: 可疑的食物或药别再用。蜂刺还留在皮肤上，尽快弄掉。
    - command: 5 分钟没好转：打第二支
      detail: 有备用的笔就再打一次，记下时间。没有备用的，就把变化告诉接线员。
    - command: 叫不醒、没正常呼吸：心肺复苏
      detail: 让他仰躺，在胸口正中用力压，每秒 2 下，直到急救人员接手。孩子每 30 下加吹 2 口气。
  warnings:
    - 不要让他站起来或走动，好转了也不行。
    - 不要吃片抗过敏药就等着，它代替不了肾上腺素。
    - 不要因为打完针好些了就取消救护车。
  keywords: [过敏性休克, 严重过敏, 急性过敏, 过敏喘不上气, 呼吸困难, 喘不过气, 喉头水肿, 喉咙发紧, 嘴唇肿了, 舌头肿了, 脸突然肿了, 全身起疹, 全身风团, 花生过敏发作, 海鲜过敏, 青霉素过敏, 打针后过敏, 被蜂蜇了, 马蜂蜇, 蜜蜂蛰, 虎头蜂, 肾上腺素笔, 敏感休克, 吃完脸肿, 又肿又喘, 眼睛肿喘不上气, 起疹头晕, 起疹声音哑, 吃药喉咙紧, 打针全身发红, 海鲜嘴麻, 浑身痒胸闷, 输液过敏]
en:
  title: Struggling to breathe after food, medicine or a sting
  shortTitle: Swollen lips, can't breathe
  intro: Sudden breathlessness, a tight throat, swollen lips or tongue, or faintness can each mean a severe allergy, even with no rash.
  steps:
    - command: Have an adrenaline pen? Use it now
      detail: Follow the pictures on it and help them inject the outer middle thigh, through thin clothes if need be. With no pen, call 120 at once.
    - command: Call 120 and say anaphylaxis (过敏性休克)
      detail: Say what set it off and whether a pen was used. With two of you, one injects while the other calls.
    - command: Lay them down and raise their legs
      detail: If breathing is hard, sit them up slowly. Lay a pregnant woman on her left side, and anyone unconscious but breathing normally on their side.
    - command: Remove the trigger if you can
      detail: Stop the suspect food or medicine. Take out any sting left in the skin.
    - command: No better in 5 minutes? Use a second pen
      detail: Note the time of each dose. If there is no spare pen, tell the dispatcher what has changed.
    - command: Unresponsive, not breathing normally? CPR
      detail: Lay them face up and push hard on the centre of the chest, twice a second, until help takes over. Give a child 2 breaths after every 30 pushes.
  warnings:
    - Do not let them stand or walk, even if they feel better.
    - Do not rely on an antihistamine. It cannot replace adrenaline.
    - Do not cancel the ambulance because the pen has worked.
  keywords: [anaphylaxis, anaphylactic shock, allergic reaction, severe allergy, EpiPen, epinephrine, auto-injector, throat closing, throat swelling, swollen tongue, face swelling up, can't breathe, difficulty breathing, sudden wheezing, hives all over, reaction to peanuts, reaction to nuts, reaction to shellfish, reaction to penicillin, bee sting, wasp sting, hornet sting, stung, swollen lips, swollen face, rash and dizzy, mouth swelling]
