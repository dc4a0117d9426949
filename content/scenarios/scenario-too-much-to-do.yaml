order: 67
theme: time
icon: layers-outline
itemIds: [estimate-from-past-tasks, cap-weekly-work-hours, decline-draining-requests, outsource-chores-by-wage, learn-shortcuts-and-automation, prioritize-short-commute]
zh-Hans:
  title: 事情太多，时间不够用
  intro: 总也做不完，常常是答应的时候把用时想少了。先算清手上的事到底要多久，减掉装不下的，再想怎么提高效率。
  steps:
    - command: 按上回的实际用时重算
      detail: 把欠着的事列出来，每件照以前同类事情花的时间填，等回复和返工也算在内。
    - command: 装不下的，现在就说
      detail: 定好这周最多干多少小时。超出的部分，请上级或家人一起挑出能推迟、能转交的。
    - command: 新的请求不当场答应
      detail: 看过清单再回话。接不了就直接说这次不行，不用解释很多。
    - command: 从每周重复的事里省时间
      detail: 常做的电脑操作改用快捷键或模板；手头宽裕的，把最烦的家务花钱交出去。下次搬家，把通勤时间和房租一起比。
  keywords: [忙不过来, 太忙了, 没时间, 时间管理, 工作量太大, 活干不完, 分身乏术, 焦头烂额, 优先级, 待办事项, 总是延期, 不会拒绝, 家务太多, 请钟点工]
en:
  title: I have too much to do and too little time
  intro: A list that never ends often comes from underestimating each job when you agreed to it. Work out what your commitments really take and drop what does not fit before you try to get faster.
  steps:
    - command: Re-estimate from what it took last time
      detail: List everything you owe and give each job the time that a similar one really needed, including waiting and redoing.
    - command: Say now what will not fit
      detail: Fix the most hours you will work this week. Go through the excess with your manager or family and choose what to delay or hand over.
    - command: Stop agreeing on the spot
      detail: Look at your list before you answer a new request. If there is no room, a plain no is enough.
    - command: Save time on what repeats every week
      detail: Use shortcuts or templates for routine computer work and, if money allows, pay someone to do the chore you hate most. When you next move, weigh the commute along with the rent.
  keywords: [too busy, swamped, snowed under, overloaded, overcommitted, time management, heavy workload, prioritise, prioritize, to-do list, always behind, "can't say no", housework, hire a cleaner]
