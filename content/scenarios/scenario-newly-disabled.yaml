order: 137
theme: law
icon: accessibility-outline
itemIds: [choose-qualified-rehabilitation, time-injury-assessment, apply-disability-certificate, review-disability-entitlements, claim-disability-subsidies, long-term-care-insurance, home-accessibility-subsidy, avoid-disability-miracle-cures, legal-capacity-and-guardianship, psychiatric-admission-rights]
zh-Hans:
  title: 我或家人落下了残疾
  intro: 先跟着正规的康复团队练，别把钱交给保证能治好的人。治疗后仍有障碍，就向户籍地的县级残联申请残疾人证，多数补贴凭它办理。
  keywords: [残疾证怎么办, 残疾补贴, 两项补贴, 评残, 伤残鉴定, 偏瘫, 中风后遗症, 截肢, 失明, 生活不能自理, 长护险, 假肢, 身心障碍, 伤残津贴]
en:
  title: My family is facing a new disability
  intro: Use a qualified rehab team, and pay nobody who guarantees a cure. If the impairment lasts, ask your home county's Disabled Persons' Federation (残联) for the certificate (残疾人证) most benefits require.
  keywords: [newly disabled, disability benefits, disability card, register as disabled, paralysed, paralyzed, after a stroke, amputation, lost my sight, needs full-time care, care allowance, prosthetic, rehab, grab rails]
