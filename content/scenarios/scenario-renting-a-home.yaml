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
  intro: 核对身份证和产权证，确认对方有权出租再付钱。押金怎么退、怎么扣要写进合同，房租别年付，也别贷款交。
  keywords: [找房子, 第一次租房, 租屋, 租楼, 合租, 整租, 看房注意什么, 租房避坑, 黑中介, 二房东, 押一付三, 长租公寓, 租房合同, 假房东, 隔断房, 租房]
en:
  title: I'm looking for a place to rent
  intro: Pay nothing until the ID and title certificate (产权证) show that the landlord has the right to let the home. Put the deposit terms in the lease, and avoid rent loans and paying a year up front.
  keywords: [flat hunting, apartment hunting, first time renting, flatshare, roommate, tenancy agreement, rental contract, letting agent, sublet, rental scam, fake landlord, viewing checklist, rent in advance, new tenant, partitioned room]
