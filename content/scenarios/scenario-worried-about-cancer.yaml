order: 41
theme: health
icon: scan-outline
itemIds: [cervical-cancer-screening, breast-cancer-screening, colorectal-cancer-screening, smoker-lung-ct-screening, gastroscopy-for-high-risk, helicobacter-test-and-treat, skip-whole-body-scans, quit-smoking-early, avoid-betel-nut, let-hot-drinks-cool, avoid-antioxidant-supplements]
zh-Hans:
  title: 担心得癌症，想早点查
  intro: 女性 30 岁起查宫颈，40–45 岁起查乳腺，男女 45–50 岁起查肠癌，有家族史的另问医生。已有症状就看病，别等筛查。
  keywords: [防癌体检, 早筛, 肿瘤筛查, 恐癌, 家族史, 癌症会遗传吗, 两癌筛查, 肠镜, 大肠癌, 钼靶, 子宫颈抹片, 肺癌, 胃癌, 致癌, 胃镜]
en:
  title: I want to catch cancer early
  intro: Women start cervical screening at 30 and breast screening at 40–45, and everyone starts bowel screening at 45–50; with a family history, ask for your own plan. If you have symptoms, see a doctor now.
  keywords: [scared of cancer, do I have cancer, early detection, runs in the family, family history, colonoscopy, colon cancer, FIT test, mammogram, smear test, Pap test, stomach cancer, tumor check, carcinogen, lung cancer scan]
