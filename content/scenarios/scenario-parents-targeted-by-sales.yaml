order: 125
theme: family
icon: megaphone-outline
phoneNumbers: ['110', '96110']
itemIds: [report-fraud-stop-payment, keep-proven-treatment, home-for-pension-scams, prepaid-eldercare-scams, protect-elder-savings, rehearse-sales-refusal, skip-costly-tonics]
zh-Hans:
  title: 爸妈被推销的人盯上了
  intro: 钱已经被骗走的，马上打 110 止付。先别数落父母，心平气和地问清药停没停、有没有拿房子签过字。
  steps:
    - command: 钱已被骗走，先报警止付
      detail: 打 110 或 96110，报出收款账号、金额和时间。别先去找推销员理论，也不要再补交任何费用。
    - command: 确认正规的药还在吃
      detail: 已经停药或推迟治疗的，尽快陪着去看医生。买来的保健品连包装带上，问问和药有没有冲突。
    - command: 把签过的纸都找出来
      detail: 合同、收据、宣传单和聊天记录逐一拍照。看到“抵押”“担保”“借款”字样，后续文件一律停签，打 12348 咨询。
    - command: 举报许诺返利的项目
      detail: 预订床位、办会员卡还说能返本付息的，把材料交给当地处置非法集资的部门。这类损失追不回就得自己担，别为了回本再投。
    - command: 约好下一次怎么办
      detail: 钱仍由父母管，只是超过商定的数就先和家人说一声。再陪他们练一句“我回去跟孩子商量”，讲完就离开。
  keywords: [老人买保健品, 保健品骗局, 养老诈骗, 爸妈被骗, 父母被洗脑, 怎么劝都不听, 免费领鸡蛋, 健康讲座, 会销, 理疗床垫, 养老投资, 以房养老, 免费旅游, 收藏品骗局, 长者受骗]
en:
  title: Salespeople keep targeting my parents
  intro: If they have already paid a scammer, call 110 now to stop the money. Without telling them off, find out whether they have stopped any medicine or signed anything involving their home.
  steps:
    - command: If they have been conned, call the police first
      detail: Ring 110 or 96110 for an emergency stop on the payment (紧急止付), giving the account, amount and time. Do not confront the seller first or pay any further fee.
    - command: Check that they are still taking their medicine
      detail: If they have stopped or put off treatment, go with them to a doctor soon. Bring the products in their packaging and ask about interactions.
    - command: Find everything they signed
      detail: Photograph contracts, receipts, leaflets and chats. If you see the words for mortgage (抵押), guarantee (担保) or loan (借款), have them sign nothing more and call 12348 for legal advice.
    - command: Report schemes that promise a return
      detail: If a prepaid care bed or membership is said to pay back with interest, take the papers to the local office for illegal fundraising (处置非法集资部门). Unrecovered losses fall on the investor, so put in nothing more to win them back.
    - command: Agree what happens next time
      detail: Your parents keep control of their money but tell a relative before spending over an agreed sum. Practise saying “I'll talk it over with my children” and walking away.
  keywords: [elder fraud, senior scam, mum got scammed, dad got conned, supplement scam, miracle cure, health seminar, free gifts, hard sell, brainwashed parents, won't listen to me, retirement investment scam, Ponzi scheme, reverse mortgage, equity release]
