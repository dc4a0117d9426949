order: 4
topic: health
icon: eyedrop-outline
itemIds:
  - choose-evidence-based-screening
  - skip-whole-body-scans
  - check-blood-pressure
  - blood-sugar-screening
  - check-blood-lipids
  - colorectal-cancer-screening
  - cervical-cancer-screening
  - breast-cancer-screening
  - smoker-lung-ct-screening
  - helicobacter-test-and-treat
  - gastroscopy-for-high-risk
  - bone-density-scan
  - hepatitis-c-test
  - hepatitis-b-test-vaccine
  - hpv-vaccine
  - annual-flu-vaccine
  - shingles-vaccine
  - pneumococcal-vaccine
  - persistent-cough-tb-test
  - investigate-blood-in-urine
  - erectile-problems-heart-check
  - use-condoms-consistently
  - hiv-post-exposure-medication
  - confidential-hiv-testing
  - hiv-pre-exposure-medication
zh-Hans:
  title: 筛查与疫苗
en:
  title: Screening and vaccines
