order: 34
topic: law
icon: accessibility-outline
itemIds:
  - apply-disability-certificate
  - review-disability-entitlements
  - claim-disability-subsidies
  - home-accessibility-subsidy
  - disability-tax-reduction
  - choose-qualified-rehabilitation
  - avoid-disability-miracle-cures
  - autonomic-dysreflexia-first-aid
  - spinal-injury-bladder-care
  - spinal-injury-mental-health
  - wheelchair-pressure-relief
  - child-rehabilitation-assistance
  - disabled-child-school-rights
  - exam-accommodations
  - disability-hiring-incentives
  - challenge-disability-discrimination
  - guide-dog-access
  - adapted-driving-license
  - legal-capacity-and-guardianship
  - psychiatric-admission-rights
zh-Hans:
  title: 残障权益与康复
en:
  title: Disability rights and care
