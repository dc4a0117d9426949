# Increase contentVersion in each release that changes the library.
contentVersion: 1

# Mainland China numbers that a scenario's phoneNumbers field can name.
phoneNumbers:
  - { number: '120', label: { zh-Hans: 急救, en: Ambulance } }
  - { number: '119', label: { zh-Hans: 消防, en: Fire } }
  - { number: '110', label: { zh-Hans: 报警, en: Police } }
  - { number: '122', label: { zh-Hans: 交通事故, en: Traffic } }
  - { number: '12356', label: { zh-Hans: 心理援助, en: Crisis line } }
  - { number: '96110', label: { zh-Hans: 反诈专线, en: Anti-fraud line } }
  - { number: '12348', label: { zh-Hans: 法律援助, en: Legal aid } }
