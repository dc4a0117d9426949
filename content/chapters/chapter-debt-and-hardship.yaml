order: 17
topic: money
icon: help-buoy-outline
itemIds:
  - claim-unemployment-benefit
  - keep-routine-after-job-loss
  - handle-social-insurance-gaps
  - employment-hardship-status
  - cut-housing-food-costs
  - apply-temporary-relief
  - apply-minimum-living-allowance
  - use-relief-shelters
  - compare-annualized-loan-rates
  - check-credit-report
  - negotiate-debt-repayment
  - disclose-assets-in-enforcement
  - correct-defaulter-listing
  - gambling-debt-get-help
  - family-gambling-debt-liability
  - legal-fresh-start-procedures
zh-Hans:
  title: 欠债、失业与救助
en:
  title: Debt, job loss and hardship
