order: 15
topic: money
icon: cart-outline
itemIds:
  - cancel-unused-auto-renewals
  - review-phone-plan
  - wait-before-big-purchases
  - skip-sale-stockpiling
  - rely-on-platform-rules
  - livestream-purchase-complaints
  - prepaid-card-refund-rights
  - pay-gym-per-visit
  - unsafe-food-compensation
  - choose-labeled-food
  - drink-boiled-tap-water
  - check-product-certification
  - decline-extended-warranties
  - agree-repair-price-first
  - request-venue-price-list
  - refund-child-app-spending
  - avoid-impulse-app-spending
  - budget-blind-box-spending
  - skip-lottery-tickets
  - jewelry-collectibles-buying-checks
  - skip-fortune-telling-products
  - avoid-status-spending
zh-Hans:
  title: 消费与退款
en:
  title: Shopping and refunds
