order: 29
topic: family
icon: football-outline
itemIds:
  - supervise-children-near-water
  - child-sudden-severe-pain
  - child-concussion-care
  - report-school-bullying
  - teach-body-safety
  - outdoor-time-prevents-myopia
  - myopia-exams-and-follow-up
  - avoid-myopia-cure-products
  - child-screen-time-limits
  - read-school-health-report
  - treat-before-exam-season
  - dental-sealants
  - discipline-without-hitting
  - take-parenting-course
  - assess-gaming-impact
  - avoid-closed-discipline-camps
  - teen-depression-screening
  - support-child-coming-out
  - school-sleep-homework-rules
  - school-leave-of-absence
zh-Hans:
  title: 中小学生健康与教养
en:
  title: School-age children
