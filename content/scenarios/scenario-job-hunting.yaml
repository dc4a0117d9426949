order: 83
theme: work
icon: search-outline
itemIds: [structured-job-search, free-public-job-services, spot-job-offer-traps, check-local-skill-shortages, claim-training-subsidies, employment-hardship-status]
zh-Hans:
  title: 我在找工作
  intro: 定好每周联系几家单位，请熟人引荐，再去免费的公共就业服务中心问问。上班前要你交钱、押证件或贷款的，都别去。
  keywords: [求职, 找不到工作, 投简历没回音, 面试, 履历, 应聘, 招聘骗局, 黑中介, 培训贷, 入职交押金, 待业, 大龄再就业, 找日结, 搵工]
en:
  title: I'm looking for a job
  intro: Set a weekly target for contacting employers, ask for referrals and visit a free public job centre (就业服务中心). Avoid any job that first wants a fee, your ID card or a loan in your name.
  keywords: [job search, can't find work, unemployed, CV, resume, interview, no replies, vacancies, recruiter, fake job offer, agency fee, career change, day labour, jobseeker]
