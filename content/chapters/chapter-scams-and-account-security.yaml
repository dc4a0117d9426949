order: 14
topic: money
icon: lock-closed-outline
itemIds:
  - report-fraud-stop-payment
  - recognize-common-scams
  - call-back-before-transferring
  - reject-guaranteed-high-returns
  - teach-children-scam-rule
  - never-pay-sextortion
  - online-shopping-fraud-steps
  - dispute-card-fraud
  - lost-phone-steps
  - enable-two-step-verification
  - unique-email-password
  - screen-lock-sim-pin
  - review-logged-in-devices
  - audit-cards-in-your-name
  - rebind-before-changing-number
  - spot-job-offer-traps
  - overseas-job-scams
  - never-lend-bank-cards
  - refuse-loan-face-scans
  - refuse-falsified-loan-applications
  - refuse-nominee-company-roles
  - limit-app-permissions
  - decline-face-recognition
  - request-personal-data-deletion
zh-Hans:
  title: 防骗与账号安全
en:
  title: Scams and account security
