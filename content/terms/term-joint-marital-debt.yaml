order: 28
isSensitive: true
itemIds: [spouse-debt-liability, family-gambling-debt-liability, inherited-debt-limits]
zh-Hans:
  term: 夫妻共同债务
  definition: 夫妻两人都有责任偿还的债，并不是婚后欠的每一笔都算。它包括两人都签字或事后认可的、为家里日常开销借的，以及债主能证明用于共同生活或共同经营的。比如配偶借钱给孩子交学费，你不知情也要一起还；瞒着你借一大笔去赌博，则不该由你承担。补一个签名或答应一句“我们会还”，都可能把对方的债变成两个人的。
  aliases: [夫妻共同债务, 共同债务, 两人同还, 共同偿还]
  keywords: [共债共签, 老公欠钱, 老婆欠债, 被负债, 婚内债务, 离婚债务, 配偶网贷, 夫债妻还]
en:
  term: Joint marital debt
  definition: A joint marital debt (夫妻共同债务) is one that both spouses must repay, and not every debt run up during a marriage qualifies. It covers what both signed or later accepted, what was borrowed for everyday household needs, and what the creditor proves went on your shared life or business. A loan for your child's school fees binds you even if you knew nothing of it, for example, while a large secret loan for gambling should not. Adding your signature or saying “we will pay” can turn your spouse's debt into yours too.
  aliases: [joint marital debt, joint debts, joint debt]
  keywords: [husband's debt, wife's debt, am I liable, community debt, debt after divorce, spouse borrowed money, hidden loans]
