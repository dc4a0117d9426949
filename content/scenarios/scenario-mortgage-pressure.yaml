order: 106
theme: housing
icon: trending-down-outline
itemIds: [renegotiate-mortgage-rate, withdraw-housing-fund, annual-tax-reconciliation, build-emergency-fund, weigh-early-mortgage-repayment]
zh-Hans:
  title: 房贷压力大，想少还利息
  intro: 浮动利率的商贷比新批的贵不少，可以先找银行协商下调。想提前还款，先留够 3–6 个月的开销，再看合同收不收违约金。
  keywords: [月供太高, 房贷还不起, 降月供, 按揭, 供楼, 房奴, 存量房贷, 房贷降息, LPR, 提前还贷划算吗, 等额本息, 公积金还房贷, 房贷退税, 转按]
en:
  title: I want to cut my mortgage costs
  intro: If your floating-rate commercial mortgage costs well above new ones, ask the bank for a lower rate. Before repaying early, set aside 3–6 months of expenses and check the contract for a penalty.
  keywords: [monthly payment too high, can't afford mortgage, home loan, refinance, remortgage, lower interest rate, LPR, overpay mortgage, pay off early, prepayment penalty, variable rate, provident fund, mortgage tax relief, house poor]
