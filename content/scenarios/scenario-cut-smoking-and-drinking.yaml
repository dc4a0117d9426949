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
  intro: 戒烟先定日子，再备好戒烟药、约上戒烟门诊，比一个人硬忍更容易成。酒却不是人人都能说停就停：几乎天天喝，或一不喝就手抖、出汗的人，要在医生看护下戒，停酒后抽搐、出现幻觉或神志混乱就打 120。没到这一步的，先记一周喝了多少，再往下减。
  keywords: [烟瘾, 戒不掉, 复吸, 抽烟, 尼古丁贴片, 伐尼克兰, 电子烟, 二手烟, 劝爸爸戒烟, 戒酒, 酒瘾, 酗酒, 应酬多, 戒断反应]
en:
  title: I want to stop smoking or drink less
  intro: "To stop smoking, pick a date and line up medication and a stop-smoking clinic (戒烟门诊), which work better than willpower alone. Alcohol is different: if you drink almost daily, or shake and sweat without it, stop only under medical care, and call 120 for a seizure, hallucinations or confusion after stopping. Otherwise, log a week's drinks and cut down from there."
  keywords: [quit smoking, give up cigarettes, cravings, relapsed, nicotine patches, varenicline, vaping, second-hand smoke, quit drinking, alcoholic, drinking too much, getting sober, withdrawal, business dinners]
