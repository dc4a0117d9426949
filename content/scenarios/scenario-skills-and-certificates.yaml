order: 92
theme: work
icon: ribbon-outline
itemIds: [check-local-skill-shortages, choose-automation-resistant-skills, check-skill-grade-value, verify-vocational-certificates, claim-training-subsidies, choose-short-job-training, adult-degree-routes, professional-title-application, professional-title-exams, avoid-title-application-fraud]
zh-Hans:
  title: 想学技能、考证或评职称
  intro: 一张证值不值，要问招人的单位，别问卖课的机构。交钱前查清证书来路和培训补贴，说“包过”“免考”“代评”的都别信。
  keywords: [学什么手艺, 考什么证有用, 转行, 一技之长, 电工证, 证书含金量, 山寨证书, 技能补贴, 学历提升, 自考, 成人高考, 中级职称, 被 AI 取代, 证照, 进修]
en:
  title: I want a new skill or qualification
  intro: Ask employers, not course sellers, what a certificate is worth. Verify it and look for a subsidy before paying, and distrust offers of a guaranteed pass, an exam-free degree or a bought title (职称).
  keywords: [learn a trade, retrain, upskill, reskilling, vocational course, which certification, fake certificate, diploma mill, free training, adult education, part-time degree, night school, replaced by AI, career switch]
