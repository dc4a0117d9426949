order: 129
theme: law
icon: id-card-outline
itemIds: [never-lend-bank-cards, never-lend-id-card, refuse-nominee-company-roles, refuse-falsified-loan-applications, honest-insurance-claims, audit-cards-in-your-name, get-lawyer-when-accused]
zh-Hans:
  title: 有人花钱借我的卡或名字
  intro: 银行卡、手机卡、身份证和签名都别给，出了事，债务和刑责会先找上你。已经给了的，马上停手、挂失，留好记录，找律师并报警。
  keywords: [跑分, 帮信罪, 走流水, 卖银行卡, 租微信号, 借身份证, 挂名法人, 背债, 人头账户, 车手, 帮人取钱, 收款码兼职, 银行卡被冻结, 洗钱]
en:
  title: Someone will pay to use my card or name
  intro: Never lend your bank card, SIM, ID or signature, as debts and criminal charges reach you first. If you already have, stop now, block the cards, keep the messages and speak to a lawyer and the police.
  keywords: [money mule, easy money, rent my account, sell bank card, borrow my ID, nominee director, front man, money laundering, account frozen, receive money for someone, commission for transfers, rent WeChat, straw borrower]
