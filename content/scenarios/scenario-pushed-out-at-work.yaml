order: 88
theme: work
icon: trending-down-outline
isSensitive: true
itemIds: [object-to-pay-cuts, refuse-forced-resignation, document-workplace-bullying, record-key-conversations, save-employment-evidence, pregnancy-job-protection, unlawful-dismissal-compensation]
zh-Hans:
  title: 公司想逼我自己走
  intro: 别赌气辞职或不去上班，那样可能拿不到补偿。对调岗、降薪当天就书面提出异议，默默照办超过一个月，可能被当成同意。
  steps:
    - command: 发邮件说“我不同意”
      detail: 指明是哪天的哪份通知，要求维持合同约定的岗位和工资。把发送记录存到自己的设备上。
    - command: 照常打卡，不写辞职信
      detail: 声明继续出勤不等于接受变动。递过来的离职申请或变更协议，都带回家看过再答复。
    - command: 每件事当天记下来
      detail: 写下时间、原话和谁在场，找你谈话就录音。变动前后的工资条和考勤各留一份。
    - command: 公司违法就投诉
      detail: 少发的工资拨 12333 追讨，因怀孕、哺乳而降薪或辞退也是违法的。遭到殴打、拘禁或当众侮辱就报警。
    - command: 问过再决定去留
      detail: 调岗是否合理要看个案，先拨 12348 咨询；被违法辞退的，可通过仲裁主张两倍的经济补偿。如果已经吃不下、睡不着，先顾身体，也可以拨心理援助热线 12356。
  keywords: [调岗降薪, 变相裁员, 逼我辞职, 穿小鞋, 职场 PUA, 职场霸凌, 被领导针对, 被排挤, 不给安排工作, 待岗, 调去外地, 怀孕被调岗, 职场性骚扰, 减薪]
en:
  title: My employer is trying to push me out
  intro: Do not resign or stay away in anger, as that can cost you your severance. Object to a transfer or pay cut in writing the same day, since going along with it for over a month may count as consent.
  steps:
    - command: Email to say you do not agree
      detail: Name the notice and its date, and ask to keep the role and pay in your contract. Save the sent message on your own device.
    - command: Keep clocking in and do not resign
      detail: State that attending does not mean you accept the change. Take any resignation form or contract amendment home before you answer.
    - command: Log each incident the same day
      detail: Note the time, the exact words and who was there, and record meetings you are called into. Keep payslips and attendance records from before and after the change.
    - command: Report anything unlawful
      detail: Call 12333 to pursue withheld pay; a pay cut or dismissal because of pregnancy or breastfeeding is also illegal. Go to the police if you are hit, confined or publicly humiliated.
    - command: Take advice before you decide
      detail: Whether a transfer is reasonable depends on the facts, so call 12348 first; if you are unlawfully dismissed, you can claim double severance at arbitration. If you cannot eat or sleep, put your health first and consider calling the 12356 crisis line.
  keywords: [constructive dismissal, forced to quit, quiet firing, managed out, demoted, salary reduced, workplace bullying, toxic boss, sidelined, given no work, forced relocation, PIP, pregnancy discrimination, harassed at work]
