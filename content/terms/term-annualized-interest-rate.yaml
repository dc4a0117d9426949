order: 10
itemIds: [compare-annualized-loan-rates, refuse-dealer-finance-fees]
zh-Hans:
  term: 年化利率
  definition: 把利息和各种费用合在一起，按你实际欠着的本金折算成一年的借钱成本。按日、按月、按期报价的贷款，换成它才能比较贵贱。比如分 12 期、每期收 0.6% 的手续费，乘起来是 7.2%，按复利折算却有 13.8% 左右，因为本金每月在减少，手续费一分没少。
  aliases: [年化利率]
  keywords: [年利率, 实际利率, 真实利率, 日息, 月费率, 分期划算吗, APR, IRR, 几分利]
en:
  term: Annualised interest rate
  definition: The annualised rate (年化利率) expresses interest and fees together as a yearly cost on the money you still owe. It lets you compare loans quoted by the day, month or instalment. A fee of 0.6% on each of 12 monthly instalments looks like 7.2%, for example, but its compound annual rate is about 13.8%, because the debt shrinks every month while the fee does not.
  aliases: [annualised rates, annualised rate, annual interest rate]
  keywords: [APR, IRR, annualized, effective rate, true cost of borrowing, daily interest, installment fee]
