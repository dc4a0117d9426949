order: 22
topic: housing
icon: key-outline
itemIds:
  - verify-landlord-ownership
  - rental-deposit-terms
  - pay-rent-to-landlord
  - avoid-long-rent-prepayment
  - avoid-partitioned-rooms
  - prioritize-short-commute
  - respond-to-forced-eviction
  - lease-survives-home-sale
  - withdraw-housing-fund
  - apply-public-rental-housing
zh-Hans:
  title: 租房
en:
  title: Renting
