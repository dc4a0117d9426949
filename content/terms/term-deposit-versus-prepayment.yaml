order: 8
itemIds: [business-deposit-contract-terms, recover-home-purchase-deposit]
zh-Hans:
  term: 定金与订金
  definition: 两个词读音相同，后果不同。“定金”是对合同的担保：付钱的一方毁约就拿不回，收钱的一方毁约要还双倍，有这种效力的部分以合同总价的 20% 为限。“订金”通常只算预付款，不带这种惩罚。比如买 10000 元的沙发先付了 2000 元，商家毁约不卖了，写的是定金可以要回 4000 元，写的是订金一般只退 2000 元。
  # The bare alias 定金 is omitted because it also matches inside 固定金额.
  aliases: [订金, “定金”, 退定金, 返还定金, 预售定金, 手术定金, 少量定金, 定金条款]
  keywords: [定金能退吗, 订金能退吗, 意向金, 诚意金, 认购金, 落订, 交了钱反悔]
en:
  term: Binding deposit and advance payment
  definition: Two Chinese words are both pronounced dingjin but have different effects. A binding deposit (定金), limited to 20% of the price, is forfeited if the payer backs out and repaid twice over if the recipient does. An advance payment (订金) is usually just part of the price, with no such penalty. If you put ¥2,000 down on a ¥10,000 sofa and the shop breaks the deal, the first wording gets you ¥4,000 back and the second normally ¥2,000.
  aliases: [binding deposit, deposit (定金), 订金]
  keywords: [earnest money, down payment, non-refundable, booking fee, reservation fee, holding deposit, prepayment]
