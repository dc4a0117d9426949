order: 2
topic: safety
icon: flame-outline
itemIds:
  - smoke-and-co-alarms
  - escape-building-fire
  - home-fire-kit
  - charge-ebike-outdoors
  - check-venue-fire-exits
  - gas-leak-first-steps
  - replace-gas-hoses
  - escape-carbon-monoxide
  - power-outage-heating-safety
  - electric-shock-first-aid
  - locks-and-sensor-lights
  - angle-grinder-protection
  - confined-space-precautions
zh-Hans:
  title: 火电燃气与居家安全
en:
  title: Fire, gas and home safety
