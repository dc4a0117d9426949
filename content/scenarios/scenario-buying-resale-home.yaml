order: 104
theme: housing
icon: home-outline
itemIds: [rent-not-buy-rural-homes, housing-fund-loan-first, document-family-home-contributions, check-liens-register-purchase, resale-home-escrow, read-before-signing]
schedule:
  anchorLabel: { zh-Hans: 签购房合同的日子, en: The day you sign the contract }
  offsets:
    - { itemId: rent-not-buy-rural-homes, offsetDays: -21 }
    - { itemId: housing-fund-loan-first, offsetDays: -14 }
    - { itemId: document-family-home-contributions, offsetDays: -10 }
    - { itemId: check-liens-register-purchase, offsetDays: -5 }
    - { itemId: resale-home-escrow, offsetDays: -2 }
    - { itemId: read-before-signing, offsetDays: 0 }
zh-Hans:
  title: 我看中了一套二手房
  intro: 交定金前，亲自到不动产登记中心查抵押和查封。合同里约定办预告登记，经中介转交的房款只汇它在银行的交易资金专用账户。
  keywords: [买二手房, 二手楼, 中古屋, 老破小, 学区房, 过户, 网签, 查产调, 房产证, 资金监管, 中介费, 一房二卖, 父母出首付, 买农村房子, 二手房流程]
en:
  title: I'm buying a second-hand home
  intro: Before paying a deposit, check for mortgages and seizures at the property registry (不动产登记中心). Put advance registration (预告登记) in the contract, and send the price through an agent only by bank escrow.
  keywords: [resale flat, resale apartment, existing home, pre-owned house, estate agent, realtor, title search, lien, title deed, conveyancing, closing, agent commission, parents paying down payment, rural house]
