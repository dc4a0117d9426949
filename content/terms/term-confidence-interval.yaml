order: 38
itemIds: [vitamin-c-cold-myth, avoid-antioxidant-supplements]
zh-Hans:
  term: 置信区间
  definition: 研究只调查了一部分人，算出的数字难免有误差，置信区间就是与数据相符的那一段范围，越窄越精确。比如天天吃维生素 C 的成人，感冒病程约短 8%，95% 置信区间是 3%–12%，意思是真实效果在这个范围里都说得通。区间要是把“没有差别”也包括在内，就还不能断定有效果。它只反映抽样的偶然，反映不了研究设计本身的毛病。
  aliases: [置信区间]
  keywords: [CI, 可信区间, 信赖区间, 误差范围, 统计显著, P值, 可信范围]
en:
  term: Confidence interval
  definition: A study measures only a sample of people, so its result comes with a range of values that fit the data, and the narrower this interval, the more precise the result. Daily vitamin C shortens adults' colds by about 8%, for example, with a 95% confidence interval of 3% to 12%, so any true effect in that range is plausible. If the range includes “no difference”, an effect has not been established. The interval reflects the play of chance only, not flaws in the study's design.
  aliases: [confidence interval]
  keywords: [CI, margin of error, statistically significant, p-value, error bars, uncertainty]
