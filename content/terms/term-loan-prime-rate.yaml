order: 9
itemIds:
  - renegotiate-mortgage-rate
  - weigh-early-mortgage-repayment
  - housing-fund-loan-first
  - compare-annualized-loan-rates
zh-Hans:
  term: 贷款市场报价利率（LPR）
  definition: 银行给贷款定价时参照的基准利率，分一年期和 5 年期以上两种，会随时间调整。浮动利率的商业房贷就是在它上面加点或减点，比如 LPR 为 3.5%、合同约定减 0.3 个百分点，你付的就是 3.2%。它也管着私人借贷：利率超过签约时一年期 LPR 的 4 倍，多出的利息法院不支持。这条上限不适用于银行、消费金融公司和小贷公司等机构的贷款。
  aliases: [贷款市场报价利率, LPR]
  keywords: [房贷利率, 基准利率, 降息, 加点, 基点, 按揭利率, 四倍利率, 高利贷标准]
en:
  term: Loan prime rate (LPR)
  definition: The loan prime rate (贷款市场报价利率) is the benchmark from which Chinese banks price loans, with a one-year and an over-five-year version that both move over time. A floating commercial mortgage is the LPR plus or minus a margin, so an LPR of 3.5% less 0.3 points means you pay 3.2%. It also limits private lending, since courts will not enforce interest above 4 times the one-year LPR at the date of signing. That cap does not apply to lenders such as banks, consumer finance firms and microloan companies.
  aliases: [loan prime rate, LPR]
  keywords: [base rate, benchmark rate, mortgage interest, rate cut, variable rate, tracker mortgage, interest cap]
