order: 59
theme: health
icon: female-outline
itemIds: [treat-period-pain, hpv-vaccine, cervical-cancer-screening, breast-cancer-screening, menopause-treatment-assessment, bone-density-scan, treat-osteoporosis]
zh-Hans:
  title: 从痛经到更年期，留意什么
  intro: 痛经或潮热影响了生活，去妇科就有办法治，不用忍。没有不适也要查：30 岁起筛宫颈癌，40–45 岁起查乳腺，65 岁测骨密度。
  keywords: [女性健康, 妇科检查, 女生体检, 大姨妈, 月经痛, 生理痛, 经痛, 子宫内膜异位, 两癌筛查, TCT, 乳房检查, 绝经, 停经, 骨质疏松]
en:
  title: From period pain to menopause
  intro: Period pain and hot flushes that disrupt your life can be treated, so tell a gynaecologist. Even if you feel well, have cervical screening from 30, mammograms from 40–45 and a bone density scan at 65.
  keywords: ["women's health", well-woman check, gynecologist, OB-GYN, menstrual cramps, painful periods, endometriosis, smear test, Pap smear, breast check, perimenopause, hot flashes, HRT, osteoporosis]
