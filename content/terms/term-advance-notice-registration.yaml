order: 18
itemIds: [check-liens-register-purchase]
zh-Hans:
  term: 预告登记
  definition: 签了买房合同、还不能过户时，先到不动产登记中心把你的购买权记上去。此后不经你同意，卖家就无法把房子过户或抵押给别人，比如等贷款期间房价涨了，他也不能转给出价更高的人。办它需要双方事先约定，网签备案不能代替。等到可以过户，要在 90 日内申请正式登记，否则它就失效。
  aliases: [预告登记]
  keywords: [一房二卖, 过户前保障, 网签区别, 期房登记, 卖家反悔, 锁定房源, 二手房风险]
en:
  term: Advance notice registration of a home purchase
  definition: An advance notice (预告登记) records your claim at the property registry between signing for a home and taking title, so that the seller cannot transfer or mortgage it without your consent. If prices jump while you wait for your loan, for example, the home cannot be signed over to a higher bidder. Both sides must have agreed to the notice, and the online contract filing (网签备案) is no substitute. It lapses unless you apply for full registration within 90 days of being able to.
  aliases: [advance notice (预告登记)]
  keywords: [priority notice, caveat on title, home sold twice, pre-registration, land registry, off-plan protection]
