order: 136
theme: law
icon: dice-outline
isSensitive: true
phoneNumbers: ['110', '12356']
itemIds: [family-gambling-debt-liability, gambling-debt-get-help, spouse-debt-liability, record-key-conversations, negotiate-debt-repayment, mental-health-helplines]
zh-Hans:
  title: 家人欠了赌债，债主上门
  intro: 家人的赌债不等于你的债，催得再紧也先别付钱、别签字、别说“我们会还”。同时留意欠债的家人有没有轻生的念头，人比债要紧。
  steps:
    - command: 先保证人的安全
      detail: 有人堵门、恐吓或扣人，打 110。家人流露出轻生的念头，就陪着他拨心理援助热线 12356（深夜不一定有人接），情况危急时打 110 或 120。
    - command: 不替他认账
      detail: 只请对方出示借条和转账凭证，把你们的谈话录下来。你的一个签名、一句承诺，都可能让你也成为还债的人。
    - command: 逐笔查清钱的来去
      detail: 保存流水和下注记录。赌桌上欠的、出借人明知是赌资还借的，法院不支持；银行等不知情的一方借出的，仍由他本人还。
    - command: 管住账户，陪他就医
      detail: 和他商量，把银行卡、支付密码和借款软件交给家人保管。戒不掉的赌博是病，可以挂精神科。
    - command: 该还的去谈，被告了应诉
      detail: 信用卡和正规网贷，让他自己找官方客服商量分期。你收到法院传票就带着证据出庭，曾经签字或担保的先问律师。
  keywords: [老公赌博, 儿子网赌, 赌球, 赌钱输光, 赌债要还吗, 要不要帮他还, 高利贷, 大耳窿, 地下钱庄, 上门讨债, 戒赌, 赌瘾, 夫妻共同债务, 催收找家属]
en:
  title: A relative has gambling debts
  intro: Being family does not make a gambling debt yours, so do not pay, sign or say “we will repay it”. Watch for suicidal thoughts in your relative too, as the person matters more than the money.
  steps:
    - command: Make sure everyone is safe
      detail: Call 110 if anyone blocks your door, threatens you or stops someone leaving. If your relative talks of dying, stay with them and call the 12356 crisis line (not always staffed late at night), or 110 or 120 if the danger is immediate.
    - command: Do not accept the debt
      detail: Ask only to see the loan note and transfer records, and record your conversation. One signature or promise from you could make you liable too.
    - command: Trace each sum
      detail: Save bank statements and betting records. Courts will not enforce gambling losses or loans knowingly made for gambling, but your relative still owes a bank or other lender who did not know.
    - command: Secure the accounts and get treatment
      detail: Agree that someone in the family will hold the cards, payment passwords and loan apps. Gambling that cannot be stopped is an illness, and a psychiatry department (精神科) can help.
    - command: Negotiate valid debts and answer any claim
      detail: Have your relative ask banks and licensed lenders for a repayment plan through their official lines. If a court summons you, attend with your evidence, and see a lawyer first if you ever co-signed or guaranteed a loan.
  keywords: [husband gambles, son gambling online, sports betting, casino losses, gambling addiction, problem gambler, loan shark, collectors at the door, am I liable, should I bail him out, spouse's debt, quit gambling, lost everything betting]
