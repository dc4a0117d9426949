order: 16
topic: money
icon: wallet-outline
itemIds:
  - build-emergency-fund
  - save-for-long-life
  - annual-tax-reconciliation
  - insure-only-major-losses
  - medical-insurance-guaranteed-renewal
  - term-life-for-earners
  - prefer-protection-only-insurance
  - name-insurance-beneficiaries
  - insurance-cooling-off-refund
  - avoid-policy-surrender-agents
  - confirm-deposit-or-insurance
  - verify-bank-investment-products
  - diversify-assets
  - never-borrow-to-invest
  - broad-index-funds
  - choose-low-fee-funds
  - avoid-frequent-trading
  - avoid-averaging-down
  - avoid-cryptocurrency-trading
  - legal-overseas-investment-channels
  - self-paid-pension-contributions
  - personal-pension-tax-check
zh-Hans:
  title: 存钱、投资与保险
en:
  title: Saving, investing, insurance
