order: 138
theme: law
icon: school-outline
itemIds: [child-rehabilitation-assistance, disabled-child-school-rights, exam-accommodations, employment-hardship-status, disability-hiring-incentives, challenge-disability-discrimination, disability-tax-reduction, guide-dog-access, adapted-driving-license]
zh-Hans:
  title: 有残疾，怎样上学、工作和出行
  intro: 这些支持大多要自己开口申请，先办有期限的：儿童康复救助主要面向 0–6 岁，高考加时要赶在本省的截止日之前。学校或单位因为残疾把你挡在门外，就请对方写下理由，或者留下谈话记录，再去找教育局、人社部门或残联。
  keywords: [残疾人找工作, 学校不收, 自闭症上学, 脑瘫孩子, 特殊教育, 随班就读, 送教上门, 高考合理便利, 残疾歧视, 残疾人考驾照, C5, 导盲犬被拒, 听障, 视障, 残疾人免税]
en:
  title: School, work and travel with a disability
  intro: Most support comes only if you apply, so start with whatever has a cut-off. Children's rehabilitation funding is mainly for ages 0–6, and extra time in the university entrance exam (高考) must be requested by your province's deadline. If a school or employer turns you away over a disability, get the reason in writing or keep a record of the conversation, then go to the education bureau, the human resources bureau or the Disabled Persons' Federation (残联).
  keywords: [jobs for disabled people, school refused my child, special needs, SEN, autism, cerebral palsy, reasonable adjustments, exam accommodations, discrimination, disabled driver, hand controls, service dog, deaf, blind, disability tax relief]
