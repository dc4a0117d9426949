order: 13
itemIds: [broad-index-funds, diversify-assets]
zh-Hans:
  term: 宽基指数基金
  definition: 指数基金照着一份公开的名单买股票，不靠经理挑选，所以收费通常较低；“宽基”是说这份名单横跨许多行业和公司。比如跟踪标普 500 指数的基金属于宽基，只买白酒股或芯片股的就不是。它能减轻某一家公司出事的打击，但不保本，整个市场下跌时会跟着亏。
  aliases: [宽基指数基金, 指数基金]
  keywords: [ETF, 被动基金, 沪深300, 大盘基金, 定投, 买什么基金, 指数型基金]
en:
  term: Broad-market index fund
  definition: An index fund buys the shares on a published list instead of paying a manager to choose, so its fees are usually low, and it is broad-market (宽基) when that list spans many industries and companies. A fund tracking the S&P 500 qualifies, for example, while one holding only distillers or chipmakers does not. It softens the blow when one company fails, but your capital is not protected and it falls when the whole market does.
  aliases: [broad index funds, broad index fund, index funds, index fund]
  keywords: [ETF, tracker fund, passive investing, CSI 300, total market, mutual fund, stocks for beginners]
