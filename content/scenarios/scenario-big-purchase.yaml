order: 74
theme: money
icon: cart-outline
itemIds: [wait-before-big-purchases, check-product-certification, rely-on-platform-rules, compare-annualized-loan-rates, decline-extended-warranties, jewelry-collectibles-buying-checks]
zh-Hans:
  title: 我要买一件贵东西
  intro: 不急用就明天再付款，趁这一天查查型号的抽检结果，读完退换条款。结账时最容易多花的是分期和延保：分期先问年化利率，延保先看免费保修有多久。珠宝和名表只为喜欢而买，别指望转手回本。
  keywords: [买家电, 买手机, 买电脑, 大件, 值不值得买, 分期划算吗, 免息分期, 延保要不要买, 延长保固, 3C 认证, 买翡翠, 买金饰, 奢侈品保值, 购物避坑]
en:
  title: I'm about to buy something expensive
  intro: Unless you need it now, pay tomorrow, and use the day to look up the model's official test results and read the returns terms. At the checkout, ask for the annualised rate on any instalment plan and see how long the free warranty runs before extending it. Buy jewellery and watches because you like them, without counting on their resale value.
  keywords: [big purchase, should I buy it, is it worth it, new laptop, new phone, home appliance, installments, buy now pay later, interest-free, extended warranty, 3C mark, jade, jewelry, luxury goods]
