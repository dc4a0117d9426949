order: 48
theme: health
icon: repeat-outline
itemIds: [take-medicine-as-prescribed, ibuprofen-bleeding-risk, kidney-disease-painkiller-caution, check-grapefruit-interactions, keep-proven-treatment, long-term-community-prescriptions, online-prescription-renewal, choose-approved-generics, copd-inhaler-and-rehab]
zh-Hans:
  title: 长期吃药，怎样省心又安全
  intro: 长期用药，最怕自己停、自己加。复诊时把在吃的都带去，止痛药、草药和保健品也算，请医生或药师看有没有冲突。
  keywords: [慢性病用药, 能停药吗, 忘记吃药, 药快吃完了, 配药, 续药, 网上开药, 慢笺, 药能一起吃吗, 药物相互作用, 副作用, 吃药伤肾, 国产药进口药, 葡萄柚, 药费太贵]
en:
  title: I'm on medicine for the long term
  intro: Do not stop a medicine or add one on your own. Take everything you use to your next appointment, including painkillers, herbs and supplements, and have a doctor or pharmacist look for clashes.
  keywords: [daily medication, repeat prescription, refill, running out of pills, can I stop my meds, forget my tablets, drug interactions, safe to take together, side effects, online pharmacy, brand name or generic, grapefruit, inhaler, chronic condition]
