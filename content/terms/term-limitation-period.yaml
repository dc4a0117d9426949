order: 30
itemIds: [legal-claim-deadlines, name-insurance-beneficiaries]
zh-Hans:
  term: 诉讼时效
  definition: 请法院保护自己权利的期限，一般是 3 年，从你知道或应当知道吃了亏、该找谁时算起。过期后债还在，但对方只要在法庭上提出这一点，就可以不还。比如朋友的借款到期两年还没还，你发消息催讨并留下记录，3 年便从这天重新计算；过了期才催就没有这个效果。有些事另有期限，如劳动仲裁是 1 年，寿险以外的保险索赔是 2 年。
  aliases: [诉讼时效, 仲裁时效, 时效]
  keywords: [起诉期限, 过了三年还能告吗, 欠条过期, 借条有效期, 时效中断, 仲裁时效, 消灭时效, 陈年旧账]
en:
  term: Limitation period
  definition: The limitation period (诉讼时效) is the time you have to take a claim to court, usually 3 years from when you knew, or should have known, of the harm and who caused it. After that the debt still exists, but the other side can defeat your case by pointing out the delay. If a friend's loan is two years overdue, for example, a demand that you can prove restarts the 3 years, whereas one sent after expiry does not. Some claims differ, such as 1 year for labour arbitration and 2 for insurance other than life cover.
  aliases: [limitation periods, limitation period]
  keywords: [statute of limitations, time-barred, statute-barred, too late to sue, deadline to sue, old debt, IOU expired]
