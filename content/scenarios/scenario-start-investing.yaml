order: 77
theme: money
icon: trending-up-outline
itemIds: [compare-annualized-loan-rates, build-emergency-fund, never-borrow-to-invest, diversify-assets, broad-index-funds, choose-low-fee-funds, avoid-frequent-trading, avoid-averaging-down, legal-overseas-investment-channels]
zh-Hans:
  title: 有点闲钱，想开始理财
  intro: 先还掉高息欠款，留足 3 到 6 个月的生活费，只投长期不用、也亏得起的钱。不借钱，分散买，挑费率低的，少买卖。
  keywords: [理财入门, 理财小白, 买基金, 定投, 炒股, 指数基金, ETF, 钱放哪里, 钱生钱, 资产配置, 被套了, 要不要补仓, 买美股, 存股]
en:
  title: I want to start investing
  intro: Clear expensive debt, set aside 3 to 6 months of living costs and invest only what you can leave for years and afford to lose. Do not borrow, spread your money, choose low fees and trade rarely.
  keywords: [investing for beginners, spare cash, where to put savings, stocks, shares, index fund, tracker fund, ETF, mutual fund, portfolio, grow my money, buy the dip, US stocks, QDII]
