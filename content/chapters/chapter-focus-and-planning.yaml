order: 13
topic: time
icon: hourglass-outline
itemIds:
  - make-if-then-plans
  - understand-procrastination-triggers
  - break-down-large-tasks
  - estimate-from-past-tasks
  - set-own-deadlines
  - silence-phone-notifications
  - single-task-at-work
  - block-interruptions
  - batch-messages
  - reduce-office-noise
  - cap-scrolling-time
  - limit-social-comparison-feeds
  - schedule-news-reading
  - arrange-surroundings-for-habits
  - allow-months-for-habits
  - use-commitment-stakes
  - define-exit-criteria
  - ignore-sunk-costs
  - cap-weekly-work-hours
  - fewer-shorter-meetings
  - learn-shortcuts-and-automation
  - outsource-chores-by-wage
zh-Hans:
  title: 专注与计划
en:
  title: Focus and planning
