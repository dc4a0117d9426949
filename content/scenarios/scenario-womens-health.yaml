order: 59
theme: health
icon: female-outline
itemIds: [treat-period-pain, hpv-vaccine, cervical-cancer-screening, breast-cancer-screening, menopause-treatment-assessment, bone-density-scan, treat-osteoporosis]
zh-Hans:
  title: 从痛经到更年期，留意什么
  intro: 经期疼到耽误上学上班，或者潮热盗汗搅得睡不好，都有办法治，去妇科说出来，不用忍。没有不适时，记住三个年龄：30 岁开始筛宫颈癌，40–45 岁开始拍乳腺钼靶，65 岁测骨密度。HPV 疫苗越早打越好，但打了也免不了筛查。
  keywords: [女性健康, 妇科检查, 女生体检, 大姨妈, 月经痛, 生理痛, 经痛, 子宫内膜异位, 两癌筛查, TCT, 乳房检查, 绝经, 停经, 骨质疏松]
en:
  title: From period pain to menopause
  intro: "Periods that keep you from school or work, and hot flushes that wreck your sleep, can both be treated, so tell a gynaecologist instead of putting up with them. While you feel well, remember three ages: cervical screening from 30, mammograms from 40–45 and a bone density scan at 65. HPV vaccination works best when given early, and does not replace screening."
  keywords: ["women's health", well-woman check, gynecologist, OB-GYN, menstrual cramps, painful periods, endometriosis, smear test, Pap smear, breast check, perimenopause, hot flashes, HRT, osteoporosis]
