order: 74
theme: money
icon: cart-outline
itemIds: [wait-before-big-purchases, check-product-certification, rely-on-platform-rules, compare-annualized-loan-rates, decline-extended-warranties, jewelry-collectibles-buying-checks]
zh-Hans:
  title: 我要买一件贵东西
  intro: 不急用就明天再付款，趁这一天查查抽检结果和退换条款。结账时被推销分期，先问年化利率；被推销延保，先看免费保修有多久。
  keywords: [买家电, 买手机, 买电脑, 大件, 值不值得买, 分期划算吗, 免息分期, 延保要不要买, 延长保固, 3C 认证, 买翡翠, 买金饰, 奢侈品保值, 购物避坑]
en:
  title: I'm about to buy something expensive
  intro: Unless you need it now, wait a day and check official test results and the returns terms. Ask for the annualised rate on instalments, and see how long the free warranty runs before extending it.
  keywords: [big purchase, should I buy it, is it worth it, new laptop, new phone, home appliance, installments, buy now pay later, interest-free, extended warranty, 3C mark, jade, jewelry, luxury goods]
