order: 129
theme: law
icon: id-card-outline
itemIds: [never-lend-bank-cards, never-lend-id-card, refuse-nominee-company-roles, refuse-falsified-loan-applications, honest-insurance-claims, audit-cards-in-your-name, get-lawyer-when-accused]
zh-Hans:
  title: 有人花钱借我的卡或名字
  intro: 对方肯付钱，是因为出事以后，债务和刑责会先落到登记的那个人头上。银行卡、手机卡、身份证和签名，一样都别给，熟人也不例外。已经给了的，马上停止配合、挂失卡片，留好聊天记录，找律师商量并向警方说明。
  keywords: [跑分, 帮信罪, 走流水, 卖银行卡, 租微信号, 借身份证, 挂名法人, 背债, 人头账户, 车手, 帮人取钱, 收款码兼职, 银行卡被冻结, 洗钱]
en:
  title: Someone will pay to use my card or name
  intro: They are paying because debts and criminal charges reach the person named on the paperwork first. Refuse them your bank card, SIM, ID card and signature, however well you know them. If you have already agreed, stop now, block the cards, keep the messages, and speak to a lawyer and the police.
  keywords: [money mule, easy money, rent my account, sell bank card, borrow my ID, nominee director, front man, money laundering, account frozen, receive money for someone, commission for transfers, rent WeChat, straw borrower]
