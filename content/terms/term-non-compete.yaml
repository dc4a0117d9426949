order: 5
itemIds: [non-compete-compensation, resignation-penalty-limits]
zh-Hans:
  term: 竞业限制
  definition: 你答应离职后一段时间内不去竞争对手那里，也不自己做同类生意，原单位为此按月付补偿的约定。它最长 2 年，只能用于高管、高级技术人员等负有保密义务的人，违反了要付违约金。比如协议没写补偿数额，你离职前一年的平均月薪是 10000 元，就可按 30% 每月要 3000 元，且不得少于当地最低工资。没收到补偿不等于协议自动失效；因单位的原因满 3 个月没付，你可以正式请求解除。
  aliases: [竞业限制]
  keywords: [竞业协议, 竞业禁止, 竞业条款, 跳槽同行, 去竞品公司, 竞业补偿金, 敬业协议]
en:
  term: Non-compete restriction
  definition: Under a non-compete (竞业限制), you agree not to join a rival or start a competing business for a time after leaving, and your old employer pays you monthly in return. It can last up to 2 years, binds only senior managers, senior technical staff and others with a duty of confidentiality, and carries a penalty if broken. If it names no sum and you averaged ¥10,000 a month in your last year, you can claim 30%, or ¥3,000 a month, and never less than the local minimum wage. Missed payments do not cancel it automatically, but after 3 months unpaid through the employer's fault you can formally ask to end it.
  aliases: [non-compete]
  keywords: [noncompete, restrictive covenant, restraint of trade, join a competitor, non-competition clause, trade secrets]
