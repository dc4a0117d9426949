order: 33
topic: law
icon: hand-left-outline
itemIds:
  - avoid-rumors-and-insults
  - avoid-sharing-pirated-content
  - avoid-promotion-abuse
  - never-lend-id-card
  - return-found-property
  - honest-insurance-claims
  - no-exam-cheating
  - leash-and-register-dogs
  - never-throw-from-windows
  - sexual-consent-law
  - no-covert-filming
  - leave-when-drugs-appear
  - card-games-versus-gambling
  - cooperate-with-police-checks
  - avoid-restricted-weapons
  - register-drones-check-airspace
  - no-fires-in-forests
  - avoid-protected-wildlife-trade
zh-Hans:
  title: 日常法律红线
en:
  title: Everyday legal limits
