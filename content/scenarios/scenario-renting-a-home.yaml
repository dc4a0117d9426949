order: 99
theme: housing
icon: key-outline
itemIds: [prioritize-short-commute, apply-public-rental-housing, avoid-partitioned-rooms, verify-landlord-ownership, avoid-long-rent-prepayment, rental-deposit-terms, read-before-signing, pay-rent-to-landlord, smoke-and-co-alarms, withdraw-housing-fund]
schedule:
  anchorLabel: { zh-Hans: 签租约的日子, en: The day you sign the lease }
  offsets:
    - { itemId: prioritize-short-commute, offsetDays: -21 }
    - { itemId: apply-public-rental-housing, offsetDays: -20 }
    - { itemId: avoid-partitioned-rooms, offsetDays: -14 }
    - { itemId: verify-landlord-ownership, offsetDays: -5 }
    - { itemId: avoid-long-rent-prepayment, offsetDays: -3 }
    - { itemId: rental-deposit-terms, offsetDays: -1 }
    - { itemId: read-before-signing, offsetDays: 0 }
    - { itemId: pay-rent-to-landlord, offsetDays: 0 }
    - { itemId: smoke-and-co-alarms, offsetDays: 1 }
    - { itemId: withdraw-housing-fund, offsetDays: 14 }
zh-Hans:
  title: 我要租房
  intro: 房子再抢手，也等房东的身份证和产权证对上了再掏钱。押金多少、哪天退、什么情况能扣，都要落在合同上。房租直接转给出租人，一次少付几个月，需要办贷款的“月付”不要选。
  keywords: [找房子, 第一次租房, 租屋, 租楼, 合租, 整租, 看房注意什么, 租房避坑, 黑中介, 二房东, 押一付三, 长租公寓, 租房合同, 假房东]
en:
  title: I'm looking for a place to rent
  intro: However sought-after the flat, pay nothing until the landlord's ID matches the title certificate (产权证). The lease should say how much the deposit is, when it comes back and what can be deducted. Send rent straight to the landlord, as few months at a time as you can, and turn down any “monthly payment” plan that involves a loan.
  keywords: [flat hunting, apartment hunting, first time renting, flatshare, roommate, tenancy agreement, rental contract, letting agent, sublet, rental scam, fake landlord, viewing checklist, rent in advance, new tenant]
