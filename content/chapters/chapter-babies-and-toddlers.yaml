order: 28
topic: family
icon: balloon-outline
itemIds:
  - safe-infant-sleep
  - young-infant-fever-emergency
  - newborn-jaundice-warning-signs
  - never-shake-baby
  - newborn-hepatitis-b-dose
  - newborn-vitamin-k
  - newborn-screening-tests
  - complete-childhood-vaccines
  - breastfeeding-and-first-foods
  - prepare-formula-safely
  - infant-vitamin-d
  - no-honey-for-infants
  - early-peanut-introduction
  - vegetarian-mother-baby-nutrition
  - swallowed-battery-or-magnets
  - install-window-guards
  - test-baby-bath-water
  - avoid-wheeled-baby-walkers
  - obtain-birth-certificate
  - enroll-newborn-health-insurance
  - register-newborn-hukou
  - claim-childcare-subsidy
  - borrow-baby-gear-first
  - choose-diapers-by-fit
zh-Hans:
  title: 照顾婴幼儿
en:
  title: Babies and toddlers
