order: 9
topic: health
icon: barbell-outline
itemIds:
  - walk-every-day
  - weekly-strength-training
  - break-up-sitting
  - short-vigorous-activity
  - play-racket-sports
  - wear-sports-helmet
  - maintain-healthy-weight
  - avoid-crash-diets
  - choose-sustainable-meal-times
  - fitness-tracker-weight-myth
  - avoid-rapid-slimming-products
  - weight-loss-drug-prescription
  - brush-and-floss-daily
  - supervised-teeth-straightening
  - skip-blue-light-glasses
  - verify-cosmetic-clinic-license
  - facial-filler-risk-areas
  - body-image-before-surgery
  - verify-whitening-cream-registration
  - avoid-anabolic-steroids
  - hormones-only-by-prescription
zh-Hans:
  title: 运动、体重与外貌
en:
  title: Exercise, weight and looks
