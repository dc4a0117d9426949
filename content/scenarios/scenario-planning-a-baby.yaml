order: 115
theme: family
icon: egg-outline
isSensitive: true
itemIds: [examine-reasons-for-children, age-and-fertility, plan-childcare-time, budget-child-raising-stages, claim-childcare-subsidy, maternity-leave-and-allowance, confirm-maternity-insurance, folic-acid-before-pregnancy]
zh-Hans:
  title: 我们在商量要不要孩子
  intro: 先各自想清楚愿不愿意，再一起谈谁来带、钱够不够、什么时候生。决定要了，就在怀孕前 3 个月开始吃叶酸。
  keywords: [备孕, 准备怀孕, 想要宝宝, 生不生, 催生, 丁克, 不想生, 二胎, 三胎, 高龄产妇, 几岁生孩子, 养不起, 养娃多少钱, 育儿补贴, 产假几天]
en:
  title: We're deciding whether to have a baby
  intro: Work out separately whether you each want a child, then discuss who would do the caring, the cost and the timing. If the answer is yes, start folic acid 3 months before conceiving.
  keywords: [trying to conceive, TTC, start a family, should we have kids, childfree, pressure to have children, second child, biological clock, too old for a baby, fertility, preconception, cost of raising a child, childcare subsidy, maternity leave, paternity leave]
