order: 12
topic: time
icon: moon-outline
itemIds:
  - get-enough-sleep
  - fixed-wake-time
  - screens-off-before-bed
  - afternoon-caffeine-cutoff
  - get-daily-daylight
  - keep-naps-short
  - cbt-for-insomnia
  - melatonin-limits
  - sleep-apnea-test
  - recover-sleep-next-night
  - limit-night-shift-years
  - no-late-night-decisions
zh-Hans:
  title: 睡眠与精力
en:
  title: Sleep and energy
