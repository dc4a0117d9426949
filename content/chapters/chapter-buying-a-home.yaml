order: 23
topic: housing
icon: home-outline
itemIds:
  - check-liens-register-purchase
  - presale-escrow-account
  - resale-home-escrow
  - record-developer-promises
  - housing-fund-loan-first
  - recover-home-purchase-deposit
  - inspect-new-home
  - claim-late-handover-damages
  - renegotiate-mortgage-rate
  - weigh-early-mortgage-repayment
  - property-fee-utility-cutoffs
  - rent-not-buy-rural-homes
zh-Hans:
  title: 买房与房贷
en:
  title: Buying a home
