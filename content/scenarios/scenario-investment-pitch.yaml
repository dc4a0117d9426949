order: 78
theme: money
icon: megaphone-outline
itemIds: [reject-guaranteed-high-returns, confirm-deposit-or-insurance, verify-bank-investment-products, avoid-cryptocurrency-trading, never-borrow-to-invest, insurance-cooling-off-refund, report-fraud-stop-payment]
zh-Hans:
  title: 有人推荐“稳赚”的产品
  intro: 正规的理财产品不许承诺保本保收益，听到“高息又不会亏”就可以回绝。即使人在银行大厅，也先看合同封面是不是保险，再到这家银行的 App 里搜产品名，搜不到就不买。钱已经投了却取不出来的，别再交任何费用，马上报警。
  keywords: [保本高息, 高收益, 理财靠谱吗, 老师带单, 荐股群, 内幕消息, 资金盘, 非法集资, 庞氏骗局, 吸金, 飞单, 存款变保险, 炒币, 朋友拉我投资]
en:
  title: I'm offered a can't-lose investment
  intro: Regulated investment products may not guarantee your capital or your return, so a promise of high interest with no risk is reason enough to refuse. Even inside a bank, check whether the contract's cover says insurance, and buy nothing you cannot find in the bank's own app. If you have already paid in and cannot withdraw, pay no further fees and call the police.
  keywords: [guaranteed returns, too good to be true, risk-free, high yield, Ponzi scheme, stock tips group, trading guru, insider tip, crypto, Bitcoin, USDT, mis-sold by bank, get rich quick, is it legit]
