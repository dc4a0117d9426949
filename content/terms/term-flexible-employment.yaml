order: 7
itemIds: [flexible-worker-social-insurance, self-paid-pension-contributions]
zh-Hans:
  term: 灵活就业
  definition: 办社保时的一种身份，指自由职业、个体经营、平台接单等没有单位替自己参保的情况。凭它可以自己参加职工养老和职工医保，费用全部自付；外地户口能否办理，先问当地。比如一位自由摄影师选了 4800 元的缴费基数，养老保险按 20% 算，每月交 960 元，医保另计。
  aliases: [灵活就业]
  keywords: [自己交社保, 个人缴社保, 自由职业, 个体户, 打零工, 没有单位, 自雇, 接案]
en:
  term: Flexible employment
  definition: Flexible employment (灵活就业) is the social insurance category for freelancers, sole traders, platform workers and others with no employer to enrol them. It lets you join the employee pension and medical schemes wholly at your own expense, though you should ask locally if your household is registered elsewhere. A freelance photographer who picks a contribution base of ¥4,800, for example, pays 20% of it, or ¥960 a month, towards a pension, with medical cover on top.
  aliases: [flexible employment, flexible workers, flexible worker, flexible work]
  keywords: [self-employed, freelance, gig worker, pay my own social security, voluntary contributions, independent contractor]
