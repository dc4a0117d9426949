order: 73
theme: money
icon: wallet-outline
itemIds: [cancel-unused-auto-renewals, review-phone-plan, avoid-impulse-app-spending, wait-before-big-purchases, skip-sale-stockpiling, budget-blind-box-spending, skip-lottery-tickets, drink-boiled-tap-water, avoid-status-spending, skip-fortune-telling-products, build-emergency-fund]
zh-Hans:
  title: 每个月都存不下钱
  intro: 先做改一次就月月见效的事：关掉闲置的自动续费，换掉用不完的套餐。省下的钱单独放，慢慢攒够 3 到 6 个月的生活费。
  keywords: [月光族, 攒钱, 怎么省钱, 存钱方法, 工资不够花, 乱花钱, 剁手, 冲动消费, 管不住手, 钱花哪了, 记账, 消费降级, 储蓄, 悭钱]
en:
  title: I never manage to save anything
  intro: 'Start with one-off changes that pay every month: cancel idle subscriptions and shrink an oversized phone plan. Keep what you save separate until it covers 3 to 6 months of living costs.'
  keywords: [paycheck to paycheck, always broke, skint, save money, budgeting, overspending, impulse buying, shopping habit, cut expenses, where does my money go, frugal, no savings, rainy day fund]
