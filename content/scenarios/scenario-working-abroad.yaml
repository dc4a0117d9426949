order: 110
theme: housing
icon: earth-outline
itemIds: [overseas-job-scams, verify-overseas-labor-agency, verify-visa-agency, check-travel-advisories, consular-protection-scope, save-consular-hotline, share-travel-itinerary]
zh-Hans:
  title: 有人介绍我去国外工作
  intro: 不看经验却给高薪、约在边境碰头、要代管护照、让你拿旅游签证先走，碰上任何一条都别去，熟人介绍的也一样。交钱之前，请对方出示对外劳务合作经营资格证书，再找省或市商务部门验真假。书面合同和工作许可都落实了再动身，并和家人约好多久没消息就报警。
  keywords: [出国打工, 出国劳务, 海外高薪, 境外招聘, 劳务中介, 劳务输出, 工签, 打黑工, 包机票包吃住, 缅北, 柬埔寨, 东南亚客服, 电诈园区, 卖猪仔, 出国要交押金]
en:
  title: I've been offered work abroad
  intro: High pay for no experience, a meeting point near the border, an offer to hold your passport or a plan to travel on a tourist visa is each reason enough to refuse, even if a friend made the introduction. Before paying anything, ask the provincial or city commerce department whether the company holds an overseas labour licence (对外劳务合作经营资格证书). Leave only with a written contract and a work permit, and agree with your family how long a silence should prompt them to call the police.
  keywords: [overseas job offer, job in another country, migrant worker, recruiter, labor agency, recruitment fee, work visa, fake job, too good to be true, scam compound, human trafficking, Myanmar, Cambodia, free flight and housing]
