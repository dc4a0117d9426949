order: 130
theme: law
icon: bandage-outline
isSensitive: true
phoneNumbers: ['110', '120']
itemIds: [safety-first-in-robbery, call-police-avoid-fighting, self-defense-limits, sexual-assault-first-steps, photograph-scene-evidence, get-police-report-receipt, time-injury-assessment, rescuer-injury-compensation, trauma-focused-therapy]
zh-Hans:
  title: 我被打、被抢或被侵犯了
  intro: 先到安全的地方打 110，伤得重就打 120。这不是你的错，就算还没想好要不要报案，也先去医院。
  steps:
    - command: 离开对方，再报警
      detail: 往有人的地方走，东西被抢了不要追，对方停手后也别再还击。告诉接警员你在哪里、他长什么样、往哪边走了。
    - command: 遭到性侵，先别洗澡
      detail: 衣物原样留着，马上去医院问紧急避孕和艾滋病阻断药，阻断药最好 2 小时内开始吃，最迟 72 小时。洗过了或超过了时间，仍然要去。
    - command: 当天看伤、验伤
      detail: 每一处疼痛都告诉医生，请他写进病历，并向民警提出验伤。治疗的票据都收好，索赔要用。
    - command: 趁痕迹还在，留下证据
      detail: 确认安全后给伤处和现场拍照，记下目击者的电话，告诉民警附近哪里有摄像头。对方事后发来的消息一条也别删。
    - command: 拿到受案回执再走
      detail: 笔录读过无误才签字。如果之后收到不予立案通知书，你有 7 日可以申请复议。
    - command: 找个信任的人陪着
      detail: 头几周害怕、失眠很常见，想找人说说可以拨心理援助热线 12356。难受得撑不住，或者一个月后仍无法正常生活，就去精神科或临床心理科。
  keywords: [被人打了, 挨打, 抢劫, 打劫, 强奸, 性侵, 猥亵, 非礼, 迷奸, 验伤, 被打能还手吗, 被打赔偿, 被围殴, 打架报警, 被继父摸, 摸下面, 摸胸, 强吻, 被下药, 尾随, 色狼, 被迫发生关系, 打破头, 被人拿刀]
en:
  title: I've been attacked, robbed or assaulted
  intro: Get somewhere safe and call 110, or 120 if you are badly injured. This is not your fault, and you should go to hospital even if you have not decided whether to report it.
  steps:
    - command: Get away, then call the police
      detail: Head towards other people, and do not chase a robber or hit an attacker who has stopped. Tell the operator where you are, what the person looks like and which way they went.
    - command: After a sexual assault, do not wash yet
      detail: Keep your clothes as they are and go straight to hospital to ask about emergency contraception and HIV prevention drugs (阻断药); the HIV drugs are best started within 2 hours, and no later than 72. Go even if you have washed or more time has passed.
    - command: Have your injuries examined today
      detail: Tell the doctor about everything that hurts so that it goes in your notes, and ask the police for an injury examination (验伤). Keep the bills for your claim.
    - command: Save the evidence while it lasts
      detail: Once it is safe, photograph your injuries and the scene, take witnesses' numbers and point out nearby cameras to the police. Delete nothing the attacker sends you afterwards.
    - command: Leave with a case receipt
      detail: Read your statement before signing it and ask for the receipt (受案回执). If you later receive notice that no criminal case will be opened, you have 7 days to ask the police to reconsider.
    - command: Stay with someone you trust
      detail: Fear and poor sleep are common in the first weeks, and you can talk to someone on the 12356 crisis line. See a psychiatrist or clinical psychologist if it feels unbearable, or if daily life is still disrupted after a month.
  keywords: [beaten up, punched, mugged, got jumped, rape, raped, groped, molested, drink spiked, victim of crime, can I hit back, self-defense, press charges, street fight, assaulted, robbed, without consent, knifepoint, gunpoint, followed by a stranger]
