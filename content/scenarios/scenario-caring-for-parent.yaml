order: 124
theme: family
icon: bed-outline
itemIds: [parent-care-leave, choose-qualified-rehabilitation, prevent-bedsores, protect-caregiver-health, long-term-care-insurance, share-family-medical-account, home-accessibility-subsidy, appoint-future-guardian, vet-nursing-home]
zh-Hans:
  title: 父母病倒，要长期照顾
  intro: 照护可能持续很久，别打算一个人包下来。趁老人还没出院，向医护问清回家怎么护理、去哪里康复。
  steps:
    - command: 请好假，排好班
      detail: 独生子女先查本省有没有陪护父母住院的护理假。把白天、夜里的活分给各位家人，你自己睡觉和看病的时间也排进去。
    - command: 卧床第一天就防压疮
      detail: 铺上电动气垫，每两三个小时帮着翻一次身，天天看尾骨和脚跟。哪里发红、按了也不褪色，当天找医护。
    - command: 把康复接上
      detail: 找设有康复医学科、配有专职治疗师的机构。练多少听他们的，不要心急加量。
    - command: 问清哪些费用有人分担
      detail: 打 12393 咨询长期护理保险和医保家庭共济，前者针对重度失能半年以上的人，还不是各地都有。改浴室、装扶手的补贴，动工前问街道或残联。
    - command: 趁老人清醒，商量往后的事
      detail: 请他书面选定将来替自己做主的人。考虑养老院的，到民政部门核实了备案再签约付款。
  keywords: [照顾老人, 老人瘫痪, 卧床不起, 生活不能自理, 失能老人, 中风后护理, 陪床, 请护工, 长护险, 长照, 褥疮, 敬老院, 安老院, 照顾父母好累, 出院后怎么办, 保姆]
en:
  title: I need to care for a parent long term
  intro: This could last a long time, so do not plan to do it all yourself. Before your parent leaves hospital, ask the staff about care at home and where to go for rehabilitation.
  steps:
    - command: Arrange leave and a rota
      detail: If you are an only child, check whether your province gives care leave (护理假) while a parent is in hospital. Share days and nights among the family, leaving room for your own sleep and appointments.
    - command: Guard against bedsores from day one
      detail: For a parent confined to bed, use a powered air mattress, turn them every two to three hours and look at the tailbone and heels daily. Redness that does not fade when pressed needs a nurse or doctor that day.
    - command: Line up rehabilitation
      detail: Look for a rehabilitation medicine department (康复医学科) with its own therapists. Keep to the amount of exercise they set instead of adding more.
    - command: Find out which costs can be shared
      detail: Call 12393 about sharing your medical account (家庭共济) and about long-term care insurance (长期护理保险), which covers severe disability lasting over six months and is not yet everywhere. Ask the subdistrict office (街道) or disabled persons' federation (残联) about subsidies before adapting the home.
    - command: Plan ahead while they can still decide
      detail: Invite them to name a future guardian in writing. If you are considering a care home, confirm its filing with the civil affairs bureau (民政部门) before signing or paying.
  keywords: [carer, caregiver, elder care, bedridden, paralysed parent, after a stroke, looking after mum, looking after dad, home care, hospital discharge, pressure sores, nursing home, caregiver burnout, respite care, power of attorney]
