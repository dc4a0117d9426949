order: 85
theme: work
icon: swap-horizontal-outline
itemIds: [build-emergency-fund, handle-social-insurance-gaps, non-compete-compensation, save-employment-evidence, resignation-penalty-limits, annual-leave-entitlement, clean-job-handover, get-separation-certificate, transfer-social-insurance, annual-tax-reconciliation]
schedule:
  anchorLabel: { zh-Hans: 最后一个工作日, en: Your last working day }
  offsets:
    - { itemId: build-emergency-fund, offsetDays: -90 }
    - { itemId: handle-social-insurance-gaps, offsetDays: -50 }
    - { itemId: non-compete-compensation, offsetDays: -45 }
    - { itemId: save-employment-evidence, offsetDays: -42 }
    - { itemId: resignation-penalty-limits, offsetDays: -40 }
    - { itemId: annual-leave-entitlement, offsetDays: -28 }
    - { itemId: clean-job-handover, offsetDays: -7 }
    - { itemId: get-separation-certificate, offsetDays: 0 }
    - { itemId: transfer-social-insurance, offsetDays: 30 }
zh-Hans:
  title: 我想辞职换工作
  intro: 因个人原因辞职一般没有补偿和失业金，先备好生活费，再提前 30 天书面通知。因欠薪或没缴社保才走的，要写明这个理由。
  keywords: [跳槽, 裸辞, 不想干了, 离职流程, 辞职信怎么写, 辞职不批, 提前多久提离职, 离职违约金, 竞业协议, 换工作社保, 年假没休完, 工作交接, 转工, 转职]
en:
  title: I want to resign and change jobs
  intro: Resigning for personal reasons normally means no severance or unemployment benefit, so save up, then give 30 days' written notice. If unpaid wages or social insurance are the reason, say so in it.
  keywords: [quit my job, hand in notice, notice period, resignation letter, switching jobs, job hopping, boss won't let me leave, penalty for leaving, training bond, noncompete, unused holiday, handover, between jobs, moving city for work]
