order: 106
theme: housing
icon: trending-down-outline
itemIds: [renegotiate-mortgage-rate, withdraw-housing-fund, annual-tax-reconciliation, build-emergency-fund, weigh-early-mortgage-repayment]
zh-Hans:
  title: 房贷压力大，想少还利息
  intro: 先试不用动积蓄的办法：浮动利率的商贷比新批的贵不少，就请银行下调；公积金可以提出来还贷，房贷利息的个税扣除也别漏报。提前还款放到最后考虑，手里留够 3–6 个月的开销，余钱又稳赚不过房贷利率时再还。
  keywords: [月供太高, 房贷还不起, 降月供, 按揭, 供楼, 房奴, 存量房贷, 房贷降息, LPR, 提前还贷划算吗, 等额本息, 公积金还房贷, 房贷退税, 转按]
en:
  title: I want to cut my mortgage costs
  intro: Start with what leaves your savings alone. Ask the bank to lower a floating commercial rate that is well above those on new loans, put your housing fund (公积金) towards repayments, and check that you have claimed the tax deduction for mortgage interest. Repay early only once 3–6 months of expenses are set aside and the spare money cannot reliably earn more than the loan costs.
  keywords: [monthly payment too high, can't afford mortgage, home loan, refinance, remortgage, lower interest rate, LPR, overpay mortgage, pay off early, prepayment penalty, variable rate, provident fund, mortgage tax relief, house poor]
