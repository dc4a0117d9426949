order: 30
topic: family
icon: glasses-outline
itemIds:
  - prevent-falls-at-home
  - delayed-head-injury-signs
  - heatwave-elder-check-ins
  - memory-clinic-assessment
  - appoint-future-guardian
  - make-valid-will
  - protect-elder-savings
  - rehearse-sales-refusal
  - prepaid-eldercare-scams
  - home-for-pension-scams
  - long-term-care-insurance
  - prevent-bedsores
  - vet-nursing-home
  - parent-care-leave
  - protect-caregiver-health
  - timely-cataract-surgery
  - get-hearing-aids
  - keep-hobby-in-later-life
  - elder-dog-walking-safety
zh-Hans:
  title: 照顾年迈的父母
en:
  title: Caring for ageing parents
