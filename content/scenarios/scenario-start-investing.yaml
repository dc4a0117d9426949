order: 77
theme: money
icon: trending-up-outline
itemIds: [compare-annualized-loan-rates, build-emergency-fund, never-borrow-to-invest, diversify-assets, broad-index-funds, choose-low-fee-funds, avoid-frequent-trading, avoid-averaging-down, legal-overseas-investment-channels]
zh-Hans:
  title: 有点闲钱，想开始理财
  intro: 先还掉高息欠款，留足 3 到 6 个月的生活费，剩下长期用不着的才叫闲钱。涨跌你管不了，管得了的是不借钱、分散买、挑费率低的、少买卖。这些都做到了也可能亏，投多少要以亏了不影响过日子为限。
  keywords: [理财入门, 理财小白, 买基金, 定投, 炒股, 指数基金, ETF, 钱放哪里, 钱生钱, 资产配置, 被套了, 要不要补仓, 买美股, 存股]
en:
  title: I want to start investing
  intro: Clear expensive debt and set aside 3 to 6 months of living costs first; only what you will not need for years is spare. You cannot control prices, but you can avoid borrowing, spread your money, choose low fees and trade rarely. You may still lose money, so invest no more than you could lose without upsetting daily life.
  keywords: [investing for beginners, spare cash, where to put savings, stocks, shares, index fund, tracker fund, ETF, mutual fund, portfolio, grow my money, buy the dip, US stocks, QDII]
