order: 94
theme: work
icon: school-outline
itemIds: [protect-new-graduate-status, weigh-masters-degree, weigh-doctoral-study, grassroots-service-programs, firefighter-civilian-recruitment, student-enlistment-benefits, veteran-resettlement-benefits]
zh-Hans:
  title: 毕业后读研、考编还是当兵
  intro: 先看哪些机会会过期：应届生身份有期限，参军和当消防员有年龄上限。还想考公的，签工作、转档案前先查目标考试怎么认应届生。
  keywords: [大学毕业, 毕业迷茫, 考研还是工作, 考公务员, 事业编, 体制内, 应届生交社保, 择业期, 要不要读博, 三支一扶, 西部计划, 大学生入伍, 军队文职, 考研究所]
en:
  title: What should I do after university?
  intro: New-graduate status (应届生) expires, and the army and fire service have age limits. If you may sit a civil service exam, check how it defines that status before taking a job or moving your personnel file.
  keywords: [graduating, fresh graduate, after college, grad school, master's worth it, postgraduate, PhD, government job, public sector, join the army, enlist, military service, rural teaching, firefighter]
