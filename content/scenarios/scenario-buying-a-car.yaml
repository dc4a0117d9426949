order: 107
theme: housing
icon: car-sport-outline
itemIds: [avoid-status-spending, check-used-car-history, compare-annualized-loan-rates, refuse-dealer-finance-fees, sufficient-third-party-cover, inspect-new-car]
zh-Hans:
  title: 我要买车
  intro: 进店前按实际用途定好预算，谈价时让销售写出全部费用：贷款比的是年化利率，“金融服务费”可以不付。二手车先查理赔和维修记录、找人检测，再谈付款。上路前把三者险保足，交强险给伤者的医疗费最多只有 1.8 万元。
  keywords: [第一辆车, 购车, 买车避坑, 4S 店套路, 落地价, 车贷, 零首付, 全款还是贷款, 提车验车, 事故车, 泡水车, 中古车, 新能源车, 车险怎么买, 汽车三包]
en:
  title: I'm buying a car
  intro: Set a budget for the driving you really do, then get every charge in writing, compare loans by their annualised rate and refuse any “finance service fee” (金融服务费). With a used car, see its claims and repair history and have it inspected before you pay. Add ample third-party cover before driving off, since compulsory insurance (交强险) pays at most ¥18,000 towards an injured person's treatment.
  keywords: [first car, new vehicle, second-hand car, dealership, 4S shop, car finance, auto loan, hidden dealer fees, on-the-road price, flood damaged, write-off, lemon law, car insurance, electric car, pre-delivery inspection]
