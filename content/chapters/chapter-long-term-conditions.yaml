order: 7
topic: health
icon: pulse-outline
itemIds:
  - take-medicine-as-prescribed
  - keep-proven-treatment
  - track-follow-up-results
  - long-term-community-prescriptions
  - online-prescription-renewal
  - prediabetes-lifestyle-changes
  - diabetes-eye-foot-checks
  - annual-kidney-tests
  - atrial-fibrillation-stroke-prevention
  - copd-inhaler-and-rehab
  - hepatitis-b-monitoring
  - gout-urate-lowering-treatment
  - avoid-gout-food-triggers
  - symptomless-high-uric-acid
  - prevent-kidney-stone-recurrence
  - monitor-symptomless-gallstones
  - treat-osteoporosis
  - knee-exercise-before-surgery
  - reduce-lifting-back-strain
  - medium-firm-mattress
  - menopause-treatment-assessment
  - exercise-after-colon-cancer
zh-Hans:
  title: 慢性病管理
en:
  title: Long-term conditions
