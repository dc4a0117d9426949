order: 98
theme: work
icon: calculator-outline
itemIds: [hire-with-contract-insurance, document-staff-pay, file-business-tax-returns, issue-genuine-invoices, file-business-annual-report, read-before-signing, business-deposit-contract-terms, keep-supplier-records, lawful-food-labels-claims, license-product-artwork, online-store-service-traps, close-business-properly]
zh-Hans:
  title: 开店后的用人、报税和进货
  intro: 先把三个期限记进日历：新员工到岗 30 天内签合同、办社保，按月或按季报税，每年 6 月 30 日前交上一年的年报。后两样没有生意也得报。进货时每批都留票据和上家的信息；哪天不做了，要正式注销，不能关门了事。
  keywords: [个体户报税, 零申报, 小规模纳税人, 开发票, 代理记账, 工商年报, 执照年检, 经营异常, 雇人, 给员工交社保, 进到假货, 被告侵权, 网店代运营, 注销公司]
en:
  title: Handling staff, tax and stock in my shop
  intro: Put three deadlines in your calendar, namely a contract and social insurance within 30 days of each hire, tax returns every month or quarter, and the previous year's annual report (年报) by 30 June. The last two are due even when you have no sales. Keep invoices and supplier details for every batch, and if you stop trading, deregister formally instead of just shutting the door.
  keywords: [running a business, hiring employees, payroll, small business tax, VAT, nil return, fapiao, bookkeeping, annual filing, counterfeit stock, food labelling, copyright claim, online store agency, close my company]
