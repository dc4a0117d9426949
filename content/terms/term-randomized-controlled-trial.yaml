order: 34
itemIds: [skip-glucosamine-for-knees, cbt-for-insomnia, validate-demand-before-production]
zh-Hans:
  term: 随机对照试验
  definition: 用类似抽签的办法把参加者分组，一组接受要检验的做法，另一组不接受，再比较结果。谁进哪组不由人挑，各组原本的条件就大致相当，所以它最能说明差别是不是这种做法造成的。比如 1583 名膝关节炎患者被随机分去吃氨糖、安慰剂等，氨糖的止痛效果并没有明显胜出。人数太少、时间太短，或受试者和你很不一样时，结论仍要打折扣。
  aliases: [随机对照试验, 随机试验, 随机分组]
  keywords: [RCT, 随机双盲, 临床试验, 怎么证明有效, 对照组, 对照实验, 循证医学, 金标准]
en:
  term: Randomised controlled trial
  definition: Participants are assigned by chance to receive the thing being tested or not, and the groups' results are compared. Because nobody chooses their group, the groups start out broadly alike, which makes this the best way to show cause and effect. When 1,583 people with knee arthritis were allotted at random to treatments including glucosamine and a placebo, for example, glucosamine was not clearly better than the placebo at relieving pain. A trial tells you less if it is small or short, or if its participants are unlike you.
  aliases: [randomised trials, randomised trial, randomised]
  keywords: [RCT, randomized, clinical trial, double blind, control group, experiment, gold standard]
