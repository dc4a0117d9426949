order: 138
theme: law
icon: school-outline
itemIds: [child-rehabilitation-assistance, disabled-child-school-rights, exam-accommodations, employment-hardship-status, disability-hiring-incentives, challenge-disability-discrimination, disability-tax-reduction, guide-dog-access, adapted-driving-license]
zh-Hans:
  title: 有残疾，怎样上学、工作和出行
  intro: 儿童康复救助主要面向 0–6 岁，高考加时也有申请期限，都要趁早办。因残疾被学校或单位拒绝，留下证据再投诉。
  keywords: [残疾人找工作, 学校不收, 自闭症上学, 脑瘫孩子, 特殊教育, 随班就读, 送教上门, 高考合理便利, 残疾歧视, 残疾人考驾照, C5, 导盲犬被拒, 听障, 视障, 残疾人免税]
en:
  title: School, work and travel with a disability
  intro: Apply early for children's rehabilitation funding, mainly for ages 0–6, and for extra time in the gaokao (高考). If a school or employer rejects you over a disability, keep proof and report it.
  keywords: [jobs for disabled people, school refused my child, special needs, SEN, autism, cerebral palsy, reasonable adjustments, exam accommodations, discrimination, disabled driver, hand controls, service dog, deaf, blind, disability tax relief]
