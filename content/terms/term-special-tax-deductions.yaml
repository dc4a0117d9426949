order: 12
itemIds: [annual-tax-reconciliation, claim-childcare-subsidy]
zh-Hans:
  term: 个税专项附加扣除
  definition: 算个人所得税之前，可以因家庭负担从收入里先减掉的金额，要自己在“个人所得税”App 里填。共有七项：赡养老人、3 岁以下婴幼儿照护、子女教育、房租、房贷利息、大病医疗和继续教育，其中房租与房贷利息只能选一项。减掉的是计税的收入，不是税款本身。比如一个孩子每月可扣 2000 元，税率 10% 的人因此每月少交 200 元。
  aliases: [专项附加扣除]
  keywords: [退税, 抵税, 个税抵扣, 租房扣除, 少交税, 年度汇算, 免税额, 报税]
en:
  term: Special additional income tax deductions
  definition: These deductions (专项附加扣除) come off your income before tax is worked out, and you claim them yourself in the Individual Income Tax app. The seven cover elderly parents, children under 3, children's education, rent, mortgage interest, serious illness and continuing education, though you cannot claim rent and mortgage interest together. They reduce taxable income rather than the tax itself. The ¥2,000 a month allowed for a child, for example, saves ¥200 a month at a 10% tax rate.
  aliases: [extra deductions, education deduction]
  keywords: [tax relief, tax allowance, tax refund, IIT, rent deduction, dependants, tax break, pay less tax]
