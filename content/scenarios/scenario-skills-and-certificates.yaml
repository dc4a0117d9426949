order: 92
theme: work
icon: ribbon-outline
itemIds: [check-local-skill-shortages, choose-automation-resistant-skills, check-skill-grade-value, verify-vocational-certificates, claim-training-subsidies, choose-short-job-training, adult-degree-routes, professional-title-application, professional-title-exams, avoid-title-application-fraud]
zh-Hans:
  title: 想学技能、考证或评职称
  intro: 一张证值不值，要问招人的单位，别问卖课的机构。确认本地缺这种人、雇主肯为它加钱之后，再到官方渠道查证书的来路，看看学费有没有补贴。说“包过”“免考”或“代评”的，都不要交钱。
  keywords: [学什么手艺, 考什么证有用, 转行, 一技之长, 电工证, 证书含金量, 山寨证书, 技能补贴, 学历提升, 自考, 成人高考, 中级职称, 被 AI 取代, 证照, 进修]
en:
  title: I want a new skill or qualification
  intro: Ask employers what a certificate is worth, rather than the people selling the course. Once you know that the skill is wanted locally and raises pay, verify the certificate through official channels and look for a training subsidy. Pay nobody who offers a guaranteed pass, a degree without exams or a professional title (职称) arranged for you.
  keywords: [learn a trade, retrain, upskill, reskilling, vocational course, which certification, fake certificate, diploma mill, free training, adult education, part-time degree, night school, replaced by AI, career switch]
