order: 97
theme: work
icon: storefront-outline
itemIds: [risk-only-affordable-capital, define-exit-criteria, validate-demand-before-production, verify-franchise-filing, written-partnership-agreement, choose-business-entity, avoid-personal-business-guarantees, check-shop-premises-use, prepare-business-registration, obtain-permits-before-opening, food-business-permits, subsidized-startup-loans]
schedule:
  anchorLabel: { zh-Hans: 计划开业的日期, en: Your planned opening day }
  offsets:
    - { itemId: risk-only-affordable-capital, offsetDays: -120 }
    - { itemId: define-exit-criteria, offsetDays: -118 }
    - { itemId: validate-demand-before-production, offsetDays: -115 }
    - { itemId: verify-franchise-filing, offsetDays: -100 }
    - { itemId: written-partnership-agreement, offsetDays: -90 }
    - { itemId: choose-business-entity, offsetDays: -85 }
    - { itemId: avoid-personal-business-guarantees, offsetDays: -82 }
    - { itemId: check-shop-premises-use, offsetDays: -80 }
    - { itemId: prepare-business-registration, offsetDays: -60 }
    - { itemId: obtain-permits-before-opening, offsetDays: -52 }
    - { itemId: food-business-permits, offsetDays: -50 }
    - { itemId: subsidized-startup-loans, offsetDays: -45 }
zh-Hans:
  title: 想开店或合伙做生意
  intro: 只投赔得起的钱，先用小订单试试有没有人买。查品牌备案、确认铺面能办证、签合伙协议都要排在付款之前，许可证到手再营业。
  keywords: [创业, 自己当老板, 做小生意, 加盟靠谱吗, 开奶茶店, 开餐馆, 办营业执照, 注册公司, 个体户还是公司, 股份怎么分, 租门面, 食品经营许可证, 创业贷款, 开铺]
en:
  title: I want to start a business
  intro: Risk only what you can afford to lose, and test demand with small orders. Check a franchise and the premises and sign any partnership agreement before paying, and wait for permits before opening.
  keywords: [open a shop, open a store, startup, be my own boss, small business, buy a franchise, open a restaurant, cafe, business licence, business license, register a company, sole trader, LLC, going into business with friends, startup loan]
