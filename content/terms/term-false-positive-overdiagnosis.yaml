order: 41
itemIds:
  - skip-whole-body-scans
  - smoker-lung-ct-screening
  - gastroscopy-for-high-risk
  - bone-density-scan
zh-Hans:
  term: 假阳性与过度诊断
  definition: 假阳性是检查提示有病，其实没有；过度诊断是确实查到了病变，但它一辈子也不会惹麻烦。比如在一项老烟民的肺部 CT 试验里，可疑结果有 96.4% 最后不是癌，这是前者；查出一个长得极慢、终生不会引起症状的肿瘤，则是后者。两者都可能带来担忧和多余的穿刺、手术，所以筛查并非越多越好。已经拿到异常结果的，仍要按医嘱复查，不能自己认定是虚惊。
  aliases: [假警报, 误报]
  keywords: [误诊, 虚惊一场, 过度医疗, 过度检查, 伪阳性, 体检异常, 查出结节, 指标偏高]
en:
  term: False positives and overdiagnosis
  definition: A false positive is a test that suggests a disease you do not have, while overdiagnosis finds a real condition that would never have troubled you. In a lung CT trial among heavy smokers, 96.4% of suspicious results were not cancer, which is the first; finding a tumour too slow ever to cause symptoms is the second. Both can lead to worry and needless biopsies or surgery, so more screening is not always better. If you already have an abnormal result, follow it up as advised rather than assuming it is a false alarm.
  aliases: [false alarms, false alarm]
  keywords: [misdiagnosis, overtreatment, overtesting, incidental finding, nodule, cancer scare, screening harms]
