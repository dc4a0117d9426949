order: 78
theme: money
icon: megaphone-outline
itemIds: [reject-guaranteed-high-returns, confirm-deposit-or-insurance, verify-bank-investment-products, avoid-cryptocurrency-trading, never-borrow-to-invest, insurance-cooling-off-refund, report-fraud-stop-payment]
zh-Hans:
  title: 有人推荐“稳赚”的产品
  intro: 正规理财不许承诺保本保收益，听到“高息又不会亏”就回绝，在银行里也一样。已经投了、提现却要先交钱的，别交，马上报警。
  keywords: [保本高息, 高收益, 理财靠谱吗, 老师带单, 荐股群, 内幕消息, 资金盘, 非法集资, 庞氏骗局, 吸金, 飞单, 存款变保险, 炒币, 朋友拉我投资]
en:
  title: I'm offered a can't-lose investment
  intro: Regulated investments cannot guarantee capital or returns, so refuse “high interest, no risk”, even in a bank. If you have paid in and are told to pay more to withdraw, stop and call the police.
  keywords: [guaranteed returns, too good to be true, risk-free, high yield, Ponzi scheme, stock tips group, trading guru, insider tip, crypto, Bitcoin, USDT, mis-sold by bank, get rich quick, is it legit]
