order: 41
theme: health
icon: scan-outline
itemIds: [cervical-cancer-screening, breast-cancer-screening, colorectal-cancer-screening, smoker-lung-ct-screening, gastroscopy-for-high-risk, helicobacter-test-and-treat, skip-whole-body-scans, quit-smoking-early, avoid-betel-nut, let-hot-drinks-cool, avoid-antioxidant-supplements]
zh-Hans:
  title: 担心得癌症，想早点查
  intro: 没有哪项检查能一次排除所有癌症，要按年龄分别查：女性 30 岁起查宫颈，40–45 岁起查乳腺，男女到 45–50 岁都查肠道。肺部低剂量 CT 留给多年的重度烟民，胃镜留给高危的人；近亲得过癌的，请医生另排时间表。已经有尿血、吞咽发噎等症状就直接看病，拉柏油样黑便当天去急诊。
  keywords: [防癌体检, 早筛, 肿瘤筛查, 恐癌, 家族史, 癌症会遗传吗, 两癌筛查, 肠镜, 大肠癌, 钼靶, 子宫颈抹片, 肺癌, 胃癌, 致癌]
en:
  title: I want to catch cancer early
  intro: "No single test rules out every cancer, so go by age: cervical screening for women from 30, breast screening from 40–45, and bowel screening for everyone from 45–50. Low-dose lung CT is for long-term heavy smokers and gastroscopy for people at high risk; if a close relative had cancer, ask a doctor for your own timetable. Blood in the urine or food sticking as you swallow needs a doctor rather than screening, and black, tarry stool needs emergency care today."
  keywords: [scared of cancer, do I have cancer, early detection, runs in the family, family history, colonoscopy, colon cancer, FIT test, mammogram, smear test, Pap test, stomach cancer, tumor check, carcinogen]
