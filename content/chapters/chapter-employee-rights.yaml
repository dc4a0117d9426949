order: 18
topic: work
icon: briefcase-outline
itemIds:
  - demand-written-labor-contract
  - keep-labor-contract-copy
  - probation-period-limits
  - save-employment-evidence
  - recover-unpaid-wages
  - identify-wage-debtor
  - calculate-overtime-pay
  - annual-leave-entitlement
  - recover-unpaid-social-insurance
  - dispatch-worker-equal-pay
  - object-to-pay-cuts
  - document-workplace-bullying
  - refuse-forced-resignation
  - calculate-severance-pay
  - pay-in-lieu-of-notice
  - unlawful-dismissal-compensation
  - severance-tax-exemption
  - resignation-penalty-limits
  - non-compete-compensation
  - clean-job-handover
  - get-separation-certificate
  - transfer-social-insurance
  - occupational-health-checks
  - demand-protective-equipment
  - seek-care-before-work
  - apply-work-injury-recognition
  - uninsured-work-injury-benefits
  - work-capacity-assessment
  - work-death-benefits
zh-Hans:
  title: 工资、离职与工伤
en:
  title: Your rights at work
