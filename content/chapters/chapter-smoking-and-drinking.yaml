order: 10
topic: health
icon: wine-outline
itemIds:
  - quit-smoking-early
  - set-quit-date
  - stop-smoking-medication
  - stop-smoking-clinic
  - vaping-as-last-resort
  - smoke-free-home-car
  - drink-less-alcohol
  - count-weekly-drinks
  - supervised-alcohol-withdrawal
  - alcohol-poisoning-first-aid
  - no-sauna-after-alcohol
  - avoid-betel-nut
zh-Hans:
  title: 烟、酒和槟榔
en:
  title: Tobacco, alcohol and betel nut
