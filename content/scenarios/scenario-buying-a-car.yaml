order: 107
theme: housing
icon: car-sport-outline
itemIds: [avoid-status-spending, check-used-car-history, compare-annualized-loan-rates, refuse-dealer-finance-fees, sufficient-third-party-cover, inspect-new-car]
zh-Hans:
  title: 我要买车
  intro: 让销售写出全部费用，贷款按年化利率比，“金融服务费”可以不付。二手车先查理赔和维修记录、找人检测，再付款。
  keywords: [第一辆车, 购车, 买车避坑, 4S 店套路, 落地价, 车贷, 零首付, 全款还是贷款, 提车验车, 事故车, 泡水车, 中古车, 新能源车, 车险怎么买, 汽车三包]
en:
  title: I'm buying a car
  intro: Get every charge in writing, compare loans by their annualised rate and refuse any “finance service fee” (金融服务费). Before paying for a used car, check its claims and repairs and have it inspected.
  keywords: [first car, new vehicle, second-hand car, dealership, 4S shop, car finance, auto loan, hidden dealer fees, on-the-road price, flood damaged, write-off, lemon law, car insurance, electric car, pre-delivery inspection]
