order: 25
topic: housing
icon: airplane-outline
itemIds:
  - check-travel-advisories
  - save-consular-hotline
  - consular-protection-scope
  - travel-medical-insurance
  - share-travel-itinerary
  - back-up-travel-documents
  - verify-visa-agency
  - check-medicine-import-rules
  - overseas-cash-limits
  - check-overseas-driving-license
  - never-carry-strangers-parcels
  - flight-safety-habits
  - declare-food-at-customs
  - tour-shopping-refunds
  - replace-lost-id-card
zh-Hans:
  title: 旅游与出入境
en:
  title: Travel and border crossings
