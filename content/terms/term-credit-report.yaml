order: 11
itemIds: [check-credit-report, negotiate-debt-repayment]
zh-Hans:
  term: 征信报告
  definition: 中国人民银行征信中心保存的个人借贷档案，列着你的贷款、信用卡和逾期情况，银行放款前会看。本人每年可以免费查两次，有错可以提异议。属实的不良记录要到还清后满 5 年才删除，花钱找人也洗不掉。比如一笔逾期的卡债在 2027 年还清，记录会留到 2032 年。
  aliases: [个人信用报告, 信用报告, 征信]
  keywords: [逾期多久消除, 信用记录, 征信花了, 黑户, 上征信, 征信修复, 联征, 信贷报告]
en:
  term: Credit report
  definition: Your credit report (个人信用报告) is the record of your loans, cards and missed payments kept by the People's Bank of China Credit Reference Centre, and banks read it before lending. You can check it free twice a year and dispute errors. An accurate bad entry stays for 5 years after you clear the arrears, and no paid service can erase it. An overdue card debt settled in 2027, for example, shows until 2032.
  # The bare alias "credit record" is omitted because it also matches the public credit register.
  aliases: [credit report, credit reports, your credit record, credit file]
  keywords: [credit score, credit history, credit rating, bad credit, credit check, credit repair, zhengxin]
