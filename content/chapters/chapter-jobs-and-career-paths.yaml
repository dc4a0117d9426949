order: 19
topic: work
icon: trail-sign-outline
itemIds:
  - structured-job-search
  - free-public-job-services
  - check-local-skill-shortages
  - choose-automation-resistant-skills
  - check-skill-grade-value
  - choose-short-job-training
  - claim-training-subsidies
  - verify-vocational-certificates
  - professional-title-application
  - professional-title-exams
  - avoid-title-application-fraud
  - flexible-worker-social-insurance
  - gig-worker-injury-cover
  - remote-foreign-income-tax
  - verify-overseas-labor-agency
  - compare-career-entry-requirements
  - protect-new-graduate-status
  - grassroots-service-programs
  - firefighter-civilian-recruitment
  - student-enlistment-benefits
  - veteran-resettlement-benefits
zh-Hans:
  title: 求职与职业出路
en:
  title: Jobs and career paths
