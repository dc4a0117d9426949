order: 39
itemIds: [meet-people-regularly, wear-sports-helmet, fasten-riding-helmet]
zh-Hans:
  term: 比值比（OR）
  definition: 先在每组里用出事的人数除以没出事的人数，再把两组的得数相除，就是比值比。等于 1 表示没有差别，大于 1 表示前一组更容易出事，小于 1 则相反。事情少见时，它接近风险的倍数；事情常见时，会显得比实际差距大。比如两组各 100 人，分别有 50 人和 25 人生病，风险是 2 倍，比值比却是 3。
  aliases: [受伤的几率, 头伤的几率]
  keywords: [OR值, 优势比, 胜算比, 几率比, 比数比, 风险几倍]
en:
  term: Odds ratio (OR)
  definition: The odds in a group are the number of people to whom something happens divided by the number to whom it does not, and an odds ratio divides one group's odds by another's. A ratio of 1 means no difference, above 1 means more likely in the first group, and below 1 less likely. For rare events it is close to the ratio of risks, but for common ones it makes the gap look larger. If 50 of 100 people fall ill in one group and 25 of 100 in another, for example, the risk is doubled but the odds ratio is 3.
  aliases: [lower odds, higher odds, odds of head injury, odds of dying, odds of an attack]
  keywords: [times more likely, odds versus risk, adjusted odds, probability, logistic regression, case-control]
