order: 14
itemIds: [insurance-cooling-off-refund, confirm-deposit-or-insurance]
zh-Hans:
  term: 保险犹豫期
  definition: 买下保期超过一年的人身保险后，允许你反悔并拿回几乎全部保费的那几天。在银行买的是 15 天，从签收保单算起，节假日也计入；其他渠道看合同。比如去银行存钱却办成了保险，签收后第 10 天去退，最多损失 10 元工本费。过了期再退，就只能拿到保单的现金价值，往往比交进去的少。
  aliases: [犹豫期]
  keywords: [全额退保, 保险买错了, 保险后悔, 保险冷静期, 存款变保险, 契约撤销期, 退保损失, 保险犹豫期]
en:
  term: Insurance cooling-off period
  definition: The cooling-off period (犹豫期) is the short window in which you can cancel a life or health policy lasting more than a year and recover almost all the premium. For one bought at a bank it is 15 calendar days from signing for the policy; otherwise, check the contract. If you meant to open a savings account, were sold insurance and cancel on day 10, for example, you lose at most a ¥10 fee. Cancel after the window and you get only the policy's cash value, often less than you paid.
  # The bare alias "cooling-off period" is omitted because divorce and franchise items also use it.
  aliases: [cooling-off period (犹豫期)]
  keywords: [free look period, cancel insurance, premium refund, changed my mind, surrender policy, mis-sold]
