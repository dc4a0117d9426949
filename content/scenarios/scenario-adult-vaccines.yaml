order: 42
theme: health
icon: shield-checkmark-outline
itemIds: [annual-flu-vaccine, pregnancy-flu-vaccine, hepatitis-b-test-vaccine, hpv-vaccine, pneumococcal-vaccine, shingles-vaccine, dirty-wound-tetanus-check]
zh-Hans:
  title: 我和爸妈还该打哪些疫苗
  intro: 流感疫苗每年秋天打，老人、孕妇和心血管病人最该打。父母 50 岁起可考虑带状疱疹疫苗，65 岁起再加肺炎球菌疫苗。
  keywords: [成人疫苗, 预防针, 老人打什么疫苗, 打针预约, 流感针, 九价, 二价, 宫颈癌疫苗, 乙肝没抗体, 加强针, 肺炎疫苗, 缠腰龙, 皮蛇, 生蛇, HPV]
en:
  title: Which vaccines do my parents and I need?
  intro: Flu vaccine is due every autumn, above all for older people, pregnant women and anyone with cardiovascular disease. Parents can consider shingles vaccine from 50 and add pneumococcal vaccine from 65.
  keywords: [adult immunisation, immunization schedule, jabs, flu jab, influenza, booster, catch-up doses, vaccines for seniors, nine-valent, no antibodies, pneumonia shot, herpes zoster, tetanus booster, HPV shots, hepatitis B jab]
