order: 30
itemIds: [legal-claim-deadlines, name-insurance-beneficiaries]
zh-Hans:
  term: 诉讼时效
  definition: 请法院保护自己权利的期限，一般是 3 年，从你知道或应当知道吃了亏、该找谁时算起。过期后债还在，但对方只要在法庭上提出这一点，就可以不还。比如朋友的借款到期两年还没还，你发消息催讨并留下记录，3 年便从这天重新计算；过了期才催就没用，除非他重新答应还。有些事另有期限，如劳动仲裁是 1 年，寿险索赔是 5 年，其他保险是 2 年。
  # The bare alias 时效 is omitted because it also matches inside 那时效果.
  aliases: [诉讼时效, 民事纠纷的时效, 时效算法, 时效 3 年]
  keywords: [起诉期限, 过了三年还能告吗, 欠条过期, 借条有效期, 时效中断, 仲裁时效, 消灭时效, 陈年旧账]
en:
  term: Limitation period
  definition: The limitation period (诉讼时效) is the time you have to take a claim to court, usually 3 years from when you knew, or should have known, of the harm and who caused it. After that the debt still exists, but the other side can defeat your case by pointing out the delay. If a friend's loan is two years overdue, for example, a demand that you can prove restarts the 3 years, whereas one sent after expiry helps only if the friend agrees again to pay. Some claims differ, such as 1 year for labour arbitration, 5 for life insurance and 2 for other insurance.
  aliases: [limitation period]
  keywords: [statute of limitations, time-barred, statute-barred, too late to sue, deadline to sue, old debt, IOU expired]
