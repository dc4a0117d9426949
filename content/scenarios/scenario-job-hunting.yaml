order: 83
theme: work
icon: search-outline
itemIds: [structured-job-search, free-public-job-services, spot-job-offer-traps, check-local-skill-shortages, claim-training-subsidies, employment-hardship-status]
zh-Hans:
  title: 我在找工作
  intro: 别只在网上等回音：定好这周要联系几家，并让老同事和亲友知道你在找什么。抽空去一趟公共就业服务中心，介绍工作不收费，还能顺便问培训补贴。凡是上班前要你交钱、押证件或办贷款的，直接排除。
  keywords: [求职, 找不到工作, 投简历没回音, 面试, 履历, 应聘, 招聘骗局, 黑中介, 培训贷, 入职交押金, 待业, 大龄再就业, 找日结, 搵工]
en:
  title: I'm looking for a job
  intro: Rather than waiting on online applications, decide how many employers to contact this week and tell friends and former colleagues what you are after. Visit a public job centre (就业服务中心), where referrals are free and you can ask about training subsidies. Rule out anyone who wants a fee, your ID card or a loan in your name before you start.
  keywords: [job search, can't find work, unemployed, CV, resume, interview, no replies, vacancies, recruiter, fake job offer, agency fee, career change, day labour, jobseeker]
