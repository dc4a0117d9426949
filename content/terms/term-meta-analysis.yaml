order: 36
itemIds: [cbt-for-insomnia, vitamin-c-cold-myth, marriage-health-evidence]
zh-Hans:
  term: 荟萃分析
  definition: 把研究同一个问题的多项结果用统计方法合在一起，得出一个总的估计，也叫汇总分析。人数多了，结论就不容易被某一次的偶然带偏。比如把 20 项随机试验合起来算，认知行为治疗让失眠者的入睡时间平均缩短约 19 分钟。它的可靠程度取决于收进来的研究：原研究质量差，或没效果的结果没发表，合并后照样会偏。
  aliases: [汇总分析, 研究的汇总, 试验的汇总, 研究汇总, 试验汇总, 一份汇总, 一项汇总]
  keywords: [元分析, meta分析, 系统综述, 系统评价, 统合分析, Cochrane, 考科蓝, 发表偏倚]
en:
  term: Meta-analysis
  definition: A meta-analysis, or pooled analysis, combines the results of several studies of one question into a single estimate. With more people counted, one fluke is less likely to sway the answer. Combining 20 randomised trials, for example, showed that cognitive behavioural therapy gets people with insomnia to sleep about 19 minutes sooner. It is only as sound as what goes in, so weak studies or unpublished negative results can still skew it.
  aliases: [pooled analysis, pooled, pooling]
  keywords: [systematic review, Cochrane, study of studies, combined results, publication bias, evidence review, meta-analyses]
