order: 42
theme: health
icon: shield-checkmark-outline
itemIds: [annual-flu-vaccine, pregnancy-flu-vaccine, hepatitis-b-test-vaccine, hpv-vaccine, pneumococcal-vaccine, shingles-vaccine, dirty-wound-tetanus-check]
zh-Hans:
  title: 我和爸妈还该打哪些疫苗
  intro: 流感疫苗每年秋天都要打，家里的老人、孕妇和有心血管病的人排在最前面。你自己先验乙肝两对半，看要不要补种，年轻女性再尽早约 HPV 疫苗。父母过了 50 岁可以考虑带状疱疹疫苗，65 岁起加上肺炎球菌疫苗，付钱前问问社区有没有免费名额。
  keywords: [成人疫苗, 预防针, 老人打什么疫苗, 打针预约, 流感针, 九价, 二价, 宫颈癌疫苗, 乙肝没抗体, 加强针, 肺炎疫苗, 缠腰龙, 皮蛇, 生蛇]
en:
  title: Which vaccines do my parents and I need?
  intro: Flu vaccine is due every autumn, above all for older people, pregnant women and anyone with cardiovascular disease. For yourself, have a hepatitis B blood panel (乙肝两对半) to see whether you need that course, and book HPV vaccination soon if you are a young woman. Parents can consider shingles vaccine from 50 and add pneumococcal vaccine from 65; ask the community clinic about free doses before paying.
  keywords: [adult immunisation, immunization schedule, jabs, shots, flu jab, influenza, booster, catch-up doses, vaccines for seniors, nine-valent, no antibodies, pneumonia shot, herpes zoster, tetanus booster]
