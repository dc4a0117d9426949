order: 35
itemIds: [marriage-health-evidence, meet-people-regularly, coffee-in-moderation]
zh-Hans:
  term: 观察性研究
  definition: 研究者不安排谁做什么，只记录人们本来的生活，再比较不同人群的结果。它能发现两件事常常一起出现，却难以证明是一件导致了另一件。比如已婚的人死亡率较低，可能是婚姻有益，也可能是健康的人更容易结婚。许多问题没法做试验，只能靠它回答，多项大型研究结论一致时就更可信。
  aliases: [观察性研究, 观察研究, 观察数据, 观察结果, 观察性]
  keywords: [队列研究, 病例对照, 相关不等于因果, 相关性, 混杂因素, 追踪调查, 流行病学]
en:
  term: Observational study
  definition: Researchers record how people already live, without assigning anything, and compare how different groups fare. This can show that two things go together, but rarely proves that one causes the other. Married people have lower death rates, for example, which may mean that marriage helps or that healthy people are more likely to marry. Many questions cannot be tested in a trial, and the answer is more convincing when several large studies agree.
  aliases: [observational studies, observational study, observational]
  keywords: [cohort study, case-control, correlation, causation, confounding, association, epidemiology]
