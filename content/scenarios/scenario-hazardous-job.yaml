order: 90
theme: work
icon: construct-outline
itemIds: [demand-protective-equipment, occupational-health-checks, confined-space-precautions, angle-grinder-protection, reduce-lifting-back-strain, apply-work-injury-recognition]
zh-Hans:
  title: 工作有粉尘、噪声或危险
  intro: 矽肺和噪声造成的耳聋都治不好，没有防护的活你可以拒绝。防护用品和职业体检应由单位出钱，每次的体检结果都要留好。
  keywords: [职业病, 尘肺, 下班后耳鸣, 车间太吵, 劳保用品, 防尘口罩, 电焊工, 煤矿, 化工厂, 喷漆, 工地安全, 切割机, 有限空间, 离职体检, 工安]
en:
  title: My job involves dust, noise or danger
  intro: Silicosis and noise-induced deafness cannot be cured, and you can refuse to work unprotected. Your employer must pay for protective gear and occupational health checks; keep the results of every one.
  keywords: [health and safety, unsafe work, occupational disease, black lung, pneumoconiosis, hearing loss, PPE, respirator, earplugs, welding, mining, factory fumes, confined space, power tools, heavy lifting]
