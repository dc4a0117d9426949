order: 110
theme: housing
icon: earth-outline
itemIds: [overseas-job-scams, verify-overseas-labor-agency, verify-visa-agency, check-travel-advisories, consular-protection-scope, save-consular-hotline, share-travel-itinerary]
zh-Hans:
  title: 有人介绍我去国外工作
  intro: 没门槛却给高薪、约在边境碰头、收押金、代管护照、让你拿旅游签证先走，碰上一条就别去。交钱前，先向商务部门核实公司资质。
  keywords: [出国打工, 出国劳务, 海外高薪, 境外招聘, 劳务中介, 劳务输出, 工签, 打黑工, 包机票包吃住, 缅北, 柬埔寨, 东南亚客服, 电诈园区, 卖猪仔, 出国要交押金]
en:
  title: I've been offered work abroad
  intro: Refuse any offer that involves high pay for no experience, meeting near the border, a deposit, giving up your passport or a tourist visa. Check the firm's licence with the commerce bureau (商务部门) before paying.
  keywords: [overseas job offer, job in another country, migrant worker, recruiter, labor agency, recruitment fee, work visa, fake job, too good to be true, scam compound, human trafficking, Myanmar, Cambodia, free flight and housing]
