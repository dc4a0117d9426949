order: 73
theme: money
icon: wallet-outline
itemIds: [cancel-unused-auto-renewals, review-phone-plan, avoid-impulse-app-spending, wait-before-big-purchases, skip-sale-stockpiling, budget-blind-box-spending, skip-lottery-tickets, drink-boiled-tap-water, avoid-status-spending, skip-fortune-telling-products, build-emergency-fund]
zh-Hans:
  title: 每个月都存不下钱
  intro: 从改一次就月月见效的地方下手：关掉闲置的自动续费，换掉用不完的套餐，停用免密支付。然后翻翻上个月的账单，只挑最后悔的一类开销来管。省下的钱单独放，慢慢攒到够过 3 到 6 个月。
  keywords: [月光族, 攒钱, 怎么省钱, 存钱方法, 工资不够花, 乱花钱, 剁手, 冲动消费, 管不住手, 钱花哪了, 记账, 消费降级, 储蓄, 悭钱]
en:
  title: I never manage to save anything
  intro: Begin with changes you make once and gain from every month, such as cancelling idle subscriptions, shrinking an oversized phone plan and turning off password-free payments. Then read last month's statement and tackle only the kind of spending you regret most. Keep what you save apart until it would cover 3 to 6 months of living costs.
  keywords: [paycheck to paycheck, always broke, skint, save money, budgeting, overspending, impulse buying, shopping habit, cut expenses, where does my money go, frugal, no savings, rainy day fund]
