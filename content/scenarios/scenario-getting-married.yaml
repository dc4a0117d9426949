order: 112
theme: family
icon: rose-outline
itemIds: [weigh-family-marriage-pressure, marriage-health-evidence, verify-partner-marital-status, record-bride-price-payments, document-family-home-contributions, examine-reasons-for-children, agree-housework-split, premarital-health-check, marital-property-defaults, register-your-marriage]
schedule:
  anchorLabel: { zh-Hans: 领证的日子, en: The day you register the marriage }
  offsets:
    - { itemId: weigh-family-marriage-pressure, offsetDays: -90 }
    - { itemId: verify-partner-marital-status, offsetDays: -85 }
    - { itemId: record-bride-price-payments, offsetDays: -75 }
    - { itemId: document-family-home-contributions, offsetDays: -70 }
    - { itemId: examine-reasons-for-children, offsetDays: -60 }
    - { itemId: agree-housework-split, offsetDays: -45 }
    - { itemId: premarital-health-check, offsetDays: -30 }
    - { itemId: marital-property-defaults, offsetDays: -21 }
    - { itemId: register-your-marriage, offsetDays: -3 }
zh-Hans:
  title: 我们在考虑结婚
  intro: 领证前，把婚史、病史、财产、生不生孩子和家务分工都摊开谈。彩礼和父母出的房款走转账，当时就写清是什么钱、给谁的。
  keywords: [要不要结婚, 催婚, 恐婚, 备婚, 订婚, 领结婚证, 扯证, 注册结婚, 婚前协议, 婚前财产, 婚检, 聘金, 嫁妆, 婚房加名, 骗婚]
en:
  title: We're thinking about getting married
  intro: Before you register, talk openly about past marriages, health, property, children and housework. Send any bride price (彩礼) or parents' house money by transfer, noting what it is and who it is for.
  keywords: [should I marry, engaged, engagement, fiancé, wedding checklist, cold feet, pressure to marry, marriage certificate, marriage license, prenup, premarital check, dowry, name on the deed, marriage fraud, tie the knot]
