order: 24
topic: housing
icon: car-outline
itemIds:
  - wear-seat-belts
  - use-child-car-seat
  - fasten-riding-helmet
  - child-cycling-age-limits
  - drive-alert-within-limits
  - never-drink-and-drive
  - road-crash-first-steps
  - sufficient-third-party-cover
  - refuse-dealer-finance-fees
  - inspect-new-car
  - check-used-car-history
zh-Hans:
  title: 开车、骑车与买车
en:
  title: Road safety and buying a car
