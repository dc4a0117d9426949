order: 20
topic: work
icon: school-outline
itemIds:
  - study-by-self-testing
  - space-study-sessions
  - mix-practice-problems
  - replace-passive-rereading
  - ignore-learning-styles
  - student-aid-and-loans
  - weigh-study-against-work
  - minimum-working-age
  - vocational-school-pathways
  - funded-teacher-doctor-programs
  - adult-degree-routes
  - weigh-masters-degree
  - weigh-doctoral-study
  - verify-overseas-school-recognition
  - read-study-abroad-alerts
  - student-visa-work-limits
  - authenticate-foreign-degree
zh-Hans:
  title: 学习、升学与留学
en:
  title: Study and degrees
