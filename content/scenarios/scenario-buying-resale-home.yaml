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
  intro: 房子有没有被抵押、查封，别只听中介说，交定金前自己去不动产登记中心查一次。合同里约定办预告登记，防止卖家再卖给别人；房款要经中介转交的，只汇它在银行开的交易资金专用账户。宅基地上的农房和“小产权房”，城镇居民付了钱也拿不到产权。
  keywords: [买二手房, 二手楼, 中古屋, 老破小, 学区房, 过户, 网签, 查产调, 房产证, 资金监管, 中介费, 一房二卖, 父母出首付, 买农村房子, 二手房流程]
en:
  title: I'm buying a second-hand home
  intro: Before paying a deposit, check for mortgages and court seizures at the property registration centre (不动产登记中心) rather than taking the agent's word. Write advance registration (预告登记) into the contract so that the home cannot be sold twice, and pay anything the agent handles only into its dedicated bank escrow account. Urban residents cannot gain title to a village house or a “small property rights” home (小产权房), whatever they pay.
  keywords: [resale flat, resale apartment, existing home, pre-owned house, estate agent, realtor, title search, lien, title deed, conveyancing, closing, agent commission, parents paying down payment, rural house]
