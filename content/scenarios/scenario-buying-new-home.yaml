order: 103
theme: housing
icon: business-outline
itemIds: [housing-fund-loan-first, recover-home-purchase-deposit, presale-escrow-account, record-developer-promises, check-liens-register-purchase, document-family-home-contributions, inspect-new-home]
zh-Hans:
  title: 我想买新房或期房
  intro: 交定金前先查征信、问清能贷多少，因你自己的原因买不成，定金可能不退。买期房要先见到预售许可证，钱只进监管账户。
  keywords: [买房, 第一次买房, 首套房, 楼花, 预售屋, 一手房, 买楼, 上车, 怕烂尾, 认购书, 定金能退吗, 首付, 样板间, 公积金贷款, 买房避坑]
en:
  title: I'm buying a new or off-plan home
  intro: Check your credit and loan limit first, as you may lose the deposit if the deal fails on your side. For an off-plan home, see the presale permit (预售许可证) and pay only into the escrow account (监管账户).
  keywords: [buy a house, buy an apartment, new build, first-time buyer, pre-construction, condo, property developer, show flat, down payment, reservation fee, deposit refund, unfinished building, housing fund loan, property ladder]
