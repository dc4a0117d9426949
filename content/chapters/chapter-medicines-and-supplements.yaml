order: 6
topic: health
icon: flask-outline
itemIds:
  - avoid-double-paracetamol
  - ibuprofen-bleeding-risk
  - kidney-disease-painkiller-caution
  - prevent-painkiller-overuse-headache
  - treat-period-pain
  - child-fever-medicine-safety
  - avoid-toddler-cold-medicine
  - no-antibiotics-for-colds
  - skip-unneeded-iv-drips
  - drowsy-medicine-no-driving
  - no-alcohol-with-antibiotics
  - check-grapefruit-interactions
  - oral-rehydration-for-diarrhea
  - limit-heartburn-self-treatment
  - choose-approved-generics
  - discard-expired-medicine
  - skip-costly-tonics
  - skip-routine-multivitamins
  - skip-routine-fish-oil
  - skip-unneeded-vitamin-d
  - avoid-antioxidant-supplements
  - vitamin-c-cold-myth
  - skip-glucosamine-for-knees
  - fracture-calcium-myth
  - skip-routine-probiotics
  - skip-detox-products
zh-Hans:
  title: 常用药与保健品
en:
  title: Medicines and supplements
