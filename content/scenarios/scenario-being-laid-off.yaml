order: 86
theme: work
icon: exit-outline
itemIds: [refuse-forced-resignation, save-employment-evidence, record-key-conversations, calculate-severance-pay, pay-in-lieu-of-notice, unlawful-dismissal-compensation, get-separation-certificate, claim-unemployment-benefit, handle-social-insurance-gaps, keep-routine-after-job-loss, severance-tax-exemption, legal-claim-deadlines]
schedule:
  anchorLabel: { zh-Hans: 最后一个工作日, en: Your last working day }
  offsets:
    - { itemId: refuse-forced-resignation, offsetDays: -30 }
    - { itemId: save-employment-evidence, offsetDays: -30 }
    - { itemId: record-key-conversations, offsetDays: -29 }
    - { itemId: calculate-severance-pay, offsetDays: -28 }
    - { itemId: pay-in-lieu-of-notice, offsetDays: -14 }
    - { itemId: unlawful-dismissal-compensation, offsetDays: -14 }
    - { itemId: get-separation-certificate, offsetDays: 0 }
    - { itemId: claim-unemployment-benefit, offsetDays: 1 }
    - { itemId: handle-social-insurance-gaps, offsetDays: 3 }
    - { itemId: keep-routine-after-job-loss, offsetDays: 5 }
    - { itemId: severance-tax-exemption, offsetDays: 45 }
    - { itemId: legal-claim-deadlines, offsetDays: 90 }
zh-Hans:
  title: 公司要裁掉我
  intro: 当天什么都不必签，尤其是写着“个人原因”的辞职申请，签了它，补偿和失业金很可能都落空。先算清该拿多少再谈。
  steps:
    - command: 要书面通知，带回去看
      detail: 请公司写明解除的理由和日期，你参加的每次谈话都录音。只有口头通知时照常出勤，免得被记成旷工。
    - command: 今天就保存记录
      detail: 账号随时可能被关，把合同、工资条、考勤和加班消息存到自己的设备上。代码和客户资料不要拿。
    - command: 自己算一遍补偿
      detail: 经济补偿 N 大致是每干一年给一个月的平均工资，奖金和补贴也算，高收入者有封顶。违法解除是 2N；“+1”只在三种法定情形下没提前 30 天通知时才有。
    - command: 写清金额和付款日再签
      detail: 协议要写明是公司提出解除，未结的工资和年假折算也列进去。谈不拢就申请劳动仲裁，不收费，要在得知被解雇后 1 年内提出。
    - command: 拿离职证明，申领失业金
      detail: 失业保险缴满 1 年的，离职后马上办失业登记，待遇从登记那天算起。同时拨 12393，确认医保怎么接续。
  keywords: [被裁员, 被辞退, 被开除, 被炒了, 炒鱿鱼, 被优化, 劝退, 解雇, 资遣, 遣散费, N+1, 赔偿金怎么算, 丢了工作, 失业了, 让我明天别来了]
en:
  title: I'm being laid off
  intro: You need not sign anything on the day, least of all a resignation “for personal reasons” (个人原因), which usually forfeits severance and unemployment benefit. First work out what you are owed.
  steps:
    - command: Ask for written notice and take it home
      detail: Have the company state the reason and the date, and record each meeting you attend. While you have only been told verbally, keep turning up so that you are not marked absent.
    - command: Save your records today
      detail: Your account could be closed at any time, so copy your contract, payslips, attendance and overtime messages to your own device. Leave code and customer data behind.
    - command: Work out your own figure
      detail: Severance (经济补偿), or N, is roughly a month's average pay, with bonuses and allowances, for each year worked, with a cap for high earners. Unlawful dismissal pays 2N, while the “+1” is due only on three statutory grounds when you were not given 30 days' notice.
    - command: Sign once the sum and date are written in
      detail: The agreement should say that the company ended the job, and list outstanding wages and pay for unused leave. If talks fail, apply for labour arbitration (劳动仲裁), which is free, within 1 year of learning of your dismissal.
    - command: Get your certificate and claim benefit
      detail: If you have a year of unemployment insurance, take your separation certificate (离职证明) and register as unemployed at once, as benefit runs from that day. Call 12393 to confirm how your health cover continues.
  keywords: [got fired, sacked, made redundant, redundancy pay, let go, lost my job, layoffs, terminated, downsizing, severance package, N+1, unfair dismissal, wrongful termination, asked to resign, fired]
