order: 29
isSensitive: true
itemIds: [domestic-violence-protection-order]
zh-Hans:
  term: 人身安全保护令
  definition: 法院为遭受家暴或正面临家暴危险的人作出的裁定，可以禁止对方打人、骚扰、跟踪和接触，也可以责令其搬走。申请不花钱，也不用先起诉离婚；法院受理后 72 小时内决定，紧急的 24 小时内，一次最长管 6 个月，可以申请延长。比如配偶动手后还不断发消息威胁，就可以带着消息和出警记录去申请。违反它会被罚款、拘留甚至判刑，但危险就在眼前时，仍要先打 110。
  aliases: [人身安全保护令, 保护令]
  keywords: [人身保护令, 家暴保护令, 禁止令, 禁制令, 限制令, 不让他靠近, 反家暴法]
en:
  term: Personal safety protection order
  definition: This court order (人身安全保护令) protects someone suffering or facing domestic abuse by banning violence, harassment, stalking and contact, and it can make the abuser move out. It is free, needs no divorce case, is decided within 72 hours of acceptance (24 if urgent) and lasts up to 6 months, with extensions possible. If a spouse hits you and keeps sending threats, for example, you can apply with the messages and the police call-out record. A breach can bring a fine, detention or prison, but in immediate danger call 110 first.
  aliases: [protection order]
  keywords: [restraining order, protective order, non-molestation order, injunction, no contact order, domestic violence]
