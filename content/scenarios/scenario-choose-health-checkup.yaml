order: 40
theme: health
icon: clipboard-outline
itemIds: [choose-evidence-based-screening, check-blood-pressure, check-blood-lipids, blood-sugar-screening, hepatitis-b-test-vaccine, hepatitis-c-test, helicobacter-test-and-treat, skip-whole-body-scans, keep-medical-record-copies]
zh-Hans:
  title: 体检不知道选哪些项目
  intro: 先查血压、血脂、血糖，再按年龄和性别加癌症筛查，不必买全身 PET-CT 和肿瘤标志物套餐。已有不适的，直接看门诊。
  keywords: [体检套餐, 体检查什么, 年度体检, 单位体检, 体检加项, 带父母体检, 全身检查, 健康检查, 健检, 验身, 身体检查, 免费体检, 抽血, 两对半]
en:
  title: Which check-up tests should I pick?
  intro: Start with blood pressure, lipids and blood sugar, add cancer screening by age and sex, and skip whole-body PET-CT and tumour marker panels. If something already feels wrong, see a doctor instead.
  keywords: [health checkup, annual physical, medical exam, health screening, full body check, health MOT, company medical, checkup package, blood work, cholesterol test, tumor markers, tests for my parents, wellness visit, tijian]
