order: 1
topic: safety
icon: medkit-outline
itemIds:
  - cpr-and-aed
  - infant-cpr
  - choking-first-aid
  - infant-choking-first-aid
  - recognize-stroke-signs
  - stroke-balance-vision-signs
  - chest-pain-call-ambulance
  - stop-severe-bleeding
  - anaphylaxis-first-aid
  - cool-burns-with-water
  - seizure-first-aid
  - assess-fall-before-lifting
  - drowning-rescue-from-shore
  - poisoning-first-aid
  - rinse-chemical-splash
  - treat-low-blood-sugar
  - immobilize-suspected-fracture
  - animal-bite-rabies-care
  - dirty-wound-tetanus-check
  - leave-impaled-object-in
  - preserve-severed-finger
  - save-knocked-out-tooth
  - tearing-pain-call-ambulance
  - thunderclap-headache-emergency
  - swollen-leg-clot-warning
  - black-stool-emergency
  - sudden-vision-loss-emergency
  - acute-glaucoma-warning
zh-Hans:
  title: 急救
en:
  title: First aid
