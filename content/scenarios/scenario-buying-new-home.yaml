order: 103
theme: housing
icon: business-outline
itemIds: [housing-fund-loan-first, recover-home-purchase-deposit, presale-escrow-account, record-developer-promises, check-liens-register-purchase, document-family-home-contributions, inspect-new-home]
zh-Hans:
  title: 我想买新房或期房
  intro: 去售楼处之前先查征信、问清能贷多少，因为你自己的原因买不成，定金可能拿不回来。期房要亲眼见到预售许可证，每一笔钱都只进监管账户。打动你的沙盘和宣传页当场拍下来，签约后尽快办预告登记。
  keywords: [买房, 第一次买房, 首套房, 楼花, 预售屋, 一手房, 买楼, 上车, 怕烂尾, 认购书, 定金能退吗, 首付, 样板间, 公积金贷款, 买房避坑]
en:
  title: I'm buying a new or off-plan home
  intro: Check your credit record and how much you can borrow before you visit the sales office, because you may lose the deposit if the purchase fails on your side. For an unfinished home, see the presale permit (预售许可证) yourself and send every payment to the escrow account (监管账户). Photograph the models and brochures that persuaded you, and apply for advance registration (预告登记) soon after signing.
  keywords: [buy a house, buy an apartment, new build, first-time buyer, pre-construction, condo, property developer, show flat, down payment, reservation fee, deposit refund, unfinished building, housing fund loan, property ladder]
