order: 5
topic: health
icon: medical-outline
itemIds:
  - go-to-emergency-triage
  - emergency-care-before-payment
  - keep-resident-health-insurance
  - share-family-medical-account
  - start-at-community-clinic
  - family-doctor-contract-fees
  - use-official-hospital-referrals
  - assess-out-of-province-care
  - chronic-care-cross-province-billing
  - bring-company-to-diagnosis
  - serious-illness-cost-support
  - dual-channel-pharmacy-reimbursement
  - check-itemized-hospital-bill
  - dental-implant-package-price
  - verify-chatbot-advice
  - keep-medical-record-copies
  - seal-disputed-medical-records
  - thank-doctors-without-gifts
zh-Hans:
  title: 看病与医保
en:
  title: Hospitals and health insurance
