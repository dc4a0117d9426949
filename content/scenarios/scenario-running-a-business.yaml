order: 98
theme: work
icon: calculator-outline
itemIds: [hire-with-contract-insurance, document-staff-pay, file-business-tax-returns, issue-genuine-invoices, file-business-annual-report, read-before-signing, business-deposit-contract-terms, keep-supplier-records, lawful-food-labels-claims, license-product-artwork, online-store-service-traps, close-business-properly]
zh-Hans:
  title: 开店后的用人、报税和进货
  intro: 新员工一到岗就签合同、办社保，进货每批留票据。没有生意也要按月或按季报税，并在每年 6 月 30 日前交上一年的年报。
  keywords: [个体户报税, 零申报, 小规模纳税人, 开发票, 代理记账, 工商年报, 执照年检, 经营异常, 雇人, 给员工交社保, 进到假货, 被告侵权, 网店代运营, 注销公司]
en:
  title: Handling staff, tax and stock in my shop
  intro: Give new staff a contract and social insurance at once, and keep invoices for all stock. Even with no sales, file tax returns monthly or quarterly and last year's annual report (年报) by 30 June.
  keywords: [running a business, hiring employees, payroll, small business tax, VAT, nil return, fapiao, bookkeeping, annual filing, counterfeit stock, food labelling, copyright claim, online store agency, close my company]
