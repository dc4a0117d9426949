order: 26
topic: family
icon: heart-outline
itemIds:
  - meet-more-potential-partners
  - read-interest-from-actions
  - respect-romantic-rejection
  - build-closeness-with-questions
  - judge-relationship-by-experience
  - plan-long-distance-reunion
  - think-before-large-gifts
  - weigh-family-marriage-pressure
  - marriage-health-evidence
  - verify-partner-marital-status
  - premarital-health-check
  - agree-housework-split
  - marital-property-defaults
  - record-bride-price-payments
  - document-family-home-contributions
  - register-your-marriage
  - same-sex-partner-documents
  - argue-without-insults
  - domestic-violence-protection-order
  - try-couples-therapy
  - spouse-debt-liability
  - recover-diverted-marital-funds
  - understand-divorce-routes
  - detail-child-custody-terms
  - self-care-after-divorce
zh-Hans:
  title: 恋爱、结婚与离婚
en:
  title: Dating, marriage and divorce
