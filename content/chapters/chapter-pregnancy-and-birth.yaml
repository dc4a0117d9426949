order: 27
topic: family
icon: woman-outline
itemIds:
  - folic-acid-before-pregnancy
  - register-for-prenatal-care
  - maternal-warning-signs
  - waters-breaking-steps
  - no-smoking-drinking-pregnant
  - prenatal-infection-tests
  - preeclampsia-aspirin-prevention
  - gestational-diabetes-screening
  - avoid-ibuprofen-in-pregnancy
  - pregnancy-food-safety
  - cat-care-in-pregnancy
  - pregnancy-flu-vaccine
  - late-pregnancy-side-sleeping
  - confirm-maternity-insurance
  - maternity-leave-and-allowance
  - pregnancy-job-protection
  - request-labor-pain-relief
  - avoid-unneeded-cesarean
  - attend-postnatal-checkup
  - postpartum-contraception-spacing
  - age-and-fertility
  - budget-child-raising-stages
  - plan-childcare-time
  - examine-reasons-for-children
zh-Hans:
  title: 备孕、怀孕与分娩
en:
  title: Pregnancy and birth
