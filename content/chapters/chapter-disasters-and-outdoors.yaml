order: 3
topic: safety
icon: thunderstorm-outline
itemIds:
  - basic-disaster-supplies
  - earthquake-shelter-or-exit
  - signal-from-rubble
  - tsunami-warning-signs
  - avoid-flooded-roads
  - leave-flooding-underground-spaces
  - escape-flash-flood
  - shelter-from-lightning
  - heatstroke-first-aid
  - hypothermia-first-aid
  - check-ice-thickness
  - stay-put-when-lost
  - ascend-altitude-slowly
  - boil-outdoor-water
  - snakebite-first-aid
  - remove-tick-safely
  - back-away-from-wildlife
zh-Hans:
  title: 天灾与户外遇险
en:
  title: Disasters and the outdoors
