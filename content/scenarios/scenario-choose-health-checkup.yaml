order: 40
theme: health
icon: clipboard-outline
itemIds: [choose-evidence-based-screening, check-blood-pressure, check-blood-lipids, blood-sugar-screening, hepatitis-b-test-vaccine, hepatitis-c-test, helicobacter-test-and-treat, skip-whole-body-scans, keep-medical-record-copies]
zh-Hans:
  title: 体检不知道选哪些项目
  intro: 值得查的项目大多不贵：先勾上血压、血脂、血糖，乙肝、丙肝和幽门螺杆菌没查过的补一次，再按年龄和性别加癌症筛查。高价套餐里的全身 PET-CT 和整套肿瘤标志物可以划掉，它们带给健康人的多是虚惊。已经有哪里不舒服，该挂的是门诊，不是体检。
  keywords: [体检套餐, 体检查什么, 年度体检, 单位体检, 体检加项, 带父母体检, 全身检查, 健康检查, 健检, 验身, 身体检查, 免费体检, 抽血, 两对半]
en:
  title: Which check-up tests should I pick?
  intro: Most worthwhile tests are cheap. Tick blood pressure, lipids and blood sugar, add hepatitis B, hepatitis C and H. pylori if you have never been tested, and choose cancer screening by age and sex; whole-body PET-CT and tumour marker panels mostly give healthy people false alarms. If something already feels wrong, book a doctor's appointment instead of a check-up.
  keywords: [health checkup, annual physical, medical exam, health screening, full body check, health MOT, company medical, checkup package, blood work, cholesterol test, tumor markers, tests for my parents, wellness visit, tijian]
