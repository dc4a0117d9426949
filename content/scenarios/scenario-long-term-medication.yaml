order: 48
theme: health
icon: repeat-outline
itemIds: [take-medicine-as-prescribed, ibuprofen-bleeding-risk, kidney-disease-painkiller-caution, check-grapefruit-interactions, keep-proven-treatment, long-term-community-prescriptions, online-prescription-renewal, choose-approved-generics, copd-inhaler-and-rehab]
zh-Hans:
  title: 长期吃药，怎样省心又安全
  intro: 长期用药要防两件事：自己停，自己加。下次复诊把在吃的东西全装一袋带去，止痛药、草药和保健品也算，请医生或药师看有没有冲突。嫌跑医院麻烦、药费高，就问社区长处方、线上续方和集采药，别让药断顿。
  keywords: [慢性病用药, 能停药吗, 忘记吃药, 药快吃完了, 配药, 续药, 网上开药, 慢笺, 药能一起吃吗, 药物相互作用, 副作用, 吃药伤肾, 国产药进口药, 葡萄柚]
en:
  title: I'm on medicine for the long term
  intro: The two mistakes to avoid are stopping a medicine and adding one on your own. Take everything you use to your next appointment, including painkillers, herbs and supplements, and have a doctor or pharmacist look for clashes. If the trips or the cost are wearing you down, ask about longer community prescriptions, online renewal and approved generics before you run out.
  keywords: [daily medication, repeat prescription, refill, running out of pills, can I stop my meds, forget my tablets, drug interactions, safe to take together, side effects, online pharmacy, brand name or generic, grapefruit, inhaler, chronic condition]
