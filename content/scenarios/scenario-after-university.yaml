order: 94
theme: work
icon: school-outline
itemIds: [protect-new-graduate-status, weigh-masters-degree, weigh-doctoral-study, grassroots-service-programs, firefighter-civilian-recruitment, student-enlistment-benefits, veteran-resettlement-benefits]
zh-Hans:
  title: 毕业后读研、考编还是当兵
  intro: 先看哪些机会会过期：应届生身份有期限，参军和当消防员有年龄上限。还想考公的，签工作、转档案之前，读一遍目标考试对应届生的认定。读研则先查想去的岗位是否真要这个学历，再把少挣的两三年工资算进成本。
  keywords: [大学毕业, 毕业迷茫, 考研还是工作, 考公务员, 事业编, 体制内, 应届生交社保, 择业期, 要不要读博, 三支一扶, 西部计划, 大学生入伍, 军队文职, 考研究所]
en:
  title: What should I do after university?
  intro: Look first at the options that expire, since new-graduate status (应届生) is temporary and the armed forces and fire service have age limits. If you may sit a civil service exam, read how it defines a new graduate before you take a job or move your personnel file. For further study, check that the jobs you want really require the degree, and count two or three years of lost pay as part of the cost.
  keywords: [graduating, fresh graduate, after college, grad school, master's worth it, postgraduate, PhD, government job, public sector, join the army, enlist, military service, rural teaching, firefighter]
