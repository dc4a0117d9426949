order: 55
theme: health
icon: ban-outline
itemIds: [set-quit-date, stop-smoking-clinic, stop-smoking-medication, smoke-free-home-car, quit-smoking-early, vaping-as-last-resort, smoker-lung-ct-screening, supervised-alcohol-withdrawal, count-weekly-drinks, drink-less-alcohol]
schedule:
  anchorLabel: { zh-Hans: 开始戒烟的日子, en: The day you stop smoking }
  offsets:
    - { itemId: set-quit-date, offsetDays: -14 }
    - { itemId: stop-smoking-clinic, offsetDays: -14 }
    - { itemId: stop-smoking-medication, offsetDays: -10 }
    - { itemId: smoke-free-home-car, offsetDays: -1 }
    - { itemId: quit-smoking-early, offsetDays: 0 }
zh-Hans:
  title: 想戒烟，或者少喝点酒
  intro: 戒烟先定日子，再备好药。几乎天天喝酒或一停就手抖、出汗的，要在医生看护下戒；停酒后抽搐、有幻觉或犯糊涂，打 120。
  keywords: [烟瘾, 戒不掉, 复吸, 抽烟, 尼古丁贴片, 伐尼克兰, 电子烟, 二手烟, 劝爸爸戒烟, 戒酒, 酒瘾, 酗酒, 应酬多, 戒断反应, 戒烟门诊]
en:
  title: I want to stop smoking or drink less
  intro: To stop smoking, pick a date and get medication. If you drink almost daily, or shake or sweat without alcohol, stop drinking only under medical care, and call 120 for a seizure, hallucinations or confusion.
  keywords: [quit smoking, give up cigarettes, cravings, relapsed, nicotine patches, varenicline, vaping, second-hand smoke, quit drinking, alcoholic, drinking too much, getting sober, withdrawal, business dinners, stop-smoking clinic]
