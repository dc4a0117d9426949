order: 21
topic: work
icon: storefront-outline
itemIds:
  - risk-only-affordable-capital
  - validate-demand-before-production
  - choose-business-entity
  - avoid-personal-business-guarantees
  - subsidized-startup-loans
  - written-partnership-agreement
  - verify-franchise-filing
  - online-store-service-traps
  - check-shop-premises-use
  - prepare-business-registration
  - obtain-permits-before-opening
  - food-business-permits
  - lawful-food-labels-claims
  - hire-with-contract-insurance
  - document-staff-pay
  - business-deposit-contract-terms
  - keep-supplier-records
  - license-product-artwork
  - file-business-tax-returns
  - issue-genuine-invoices
  - file-business-annual-report
  - spot-fake-tax-notices
  - close-business-properly
zh-Hans:
  title: 开店做生意
en:
  title: Running a small business
