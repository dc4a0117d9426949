order: 19
itemIds: [lease-survives-home-sale, verify-landlord-ownership]
zh-Hans:
  term: 买卖不破租赁
  definition: 你按合同住进去以后，房子即使换了主人，原租约对新房主照样有效。比如签了两年，住到半年时房东把房卖了，你可以按原来的租金再住一年半。只签约还没入住的不受这条保护；出租前房子已被查封，或早已抵押、后来因此被拍卖的，你也可能要搬。
  aliases: [买卖不破租赁]
  keywords: [房东卖房, 换房东, 新房东赶人, 带租约出售, 连租约, 房子卖了要搬吗, 租客权利]
en:
  term: Sale does not break a lease
  definition: Under this rule (买卖不破租赁), once you have moved in under a lease, it binds anyone who later buys the home. If your landlord sells six months into a two-year lease, for example, you can stay the other eighteen months at the same rent. It does not protect you before you take possession. You may also have to leave if the home was seized before it was let, or is auctioned under an earlier mortgage.
  aliases: [买卖不破租赁]
  keywords: [landlord selling, new owner, sitting tenant, flat sold, apartment sold, do I have to move, tenant rights]
