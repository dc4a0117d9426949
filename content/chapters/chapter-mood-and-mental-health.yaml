order: 11
topic: health
icon: partly-sunny-outline
itemIds:
  - low-mood-first-steps
  - mental-health-helplines
  - share-suicidal-thoughts
  - crisis-line-remove-means
  - ask-directly-about-suicide
  - violent-thoughts-urgent-help
  - exercise-for-depression
  - calm-with-cyclic-sighing
  - mindfulness-for-anxiety
  - cool-down-when-angry
  - interrupt-rumination
  - question-worst-case-thoughts
  - question-perfectionist-pressure
  - discount-embarrassing-moments
  - write-out-worries
  - postpone-irreversible-decisions
  - trauma-focused-therapy
  - meet-people-regularly
  - decline-draining-requests
  - living-alone-support-plan
zh-Hans:
  title: 情绪与心理求助
en:
  title: Mood and mental health
