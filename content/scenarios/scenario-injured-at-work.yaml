order: 89
theme: work
icon: medkit-outline
phoneNumbers: ['120']
itemIds: [photograph-scene-evidence, gig-worker-injury-cover, keep-medical-record-copies, apply-work-injury-recognition, uninsured-work-injury-benefits, apply-legal-aid, work-capacity-assessment]
schedule:
  anchorLabel: { zh-Hans: 受伤的日期, en: The day you were injured }
  offsets:
    - { itemId: photograph-scene-evidence, offsetDays: 0 }
    - { itemId: gig-worker-injury-cover, offsetDays: 1 }
    - { itemId: keep-medical-record-copies, offsetDays: 7 }
    - { itemId: apply-work-injury-recognition, offsetDays: 14 }
    - { itemId: uninsured-work-injury-benefits, offsetDays: 31 }
    - { itemId: apply-legal-aid, offsetDays: 45 }
    - { itemId: work-capacity-assessment, offsetDays: 90 }
zh-Hans:
  title: 上班或通勤时受了伤
  intro: 先治伤，严重就打 120，别急着签私了协议。工伤待遇要先有认定：单位 30 天内不申报，你要在受伤后 1 年内自己申请。
  steps:
    - command: 向医生照实讲受伤经过
      detail: 即使单位要求，也别改口说成在家里伤的。诊断证明、病历和票据，自己留一套。
    - command: 告知单位，留下证据
      detail: 用文字报告时间、地点和经过，保存现场照片、考勤和目击者的电话。通勤路上的交通事故要报警定责，你不负主要责任才算工伤。
    - command: 盯着工伤认定
      detail: 问单位报了没有；没报，就带诊断证明和劳动关系的证据去它所在地的人社局。没有劳动关系的平台骑手和司机，改问职业伤害保障。
    - command: 伤情稳定后做鉴定
      detail: 留下残疾的，申请劳动能力鉴定。等级出来才知道该拿多少，到那时再谈了结。
    - command: 单位不付，申请仲裁
      detail: 没给你上工伤保险的，同样的待遇由单位自己出。工伤索赔在法律援助的范围内，经济困难可以拨 12348 问。
  keywords: [工伤, 算不算工伤, 工伤赔偿, 工地受伤, 上下班路上车祸, 干活摔伤, 老板不报工伤, 没买保险, 工伤私了, 伤残等级, 停工留薪, 送外卖受伤, 职灾, 因工受伤]
en:
  title: I was hurt at work or on my commute
  intro: 'Get treatment, call 120 if it is serious and sign no settlement yet. Benefits need official recognition (工伤认定): if your employer has not applied in 30 days, do so yourself within 1 year of the injury.'
  steps:
    - command: Tell the doctor how it really happened
      detail: Do not say it happened at home, even if your employer asks you to. Keep your own set of the diagnosis, notes and bills.
    - command: Notify your employer and keep proof
      detail: Report when, where and how in writing, and save photos, attendance records and witnesses' numbers. Have the police establish fault in a commuting traffic accident, which counts only if you were not mainly to blame.
    - command: Follow up the application
      detail: If your employer has not filed, take your diagnosis and proof of employment to the human resources bureau (人社局) where it is based. Platform riders and drivers who are not employees should ask about occupational injury cover (职业伤害保障) instead.
    - command: Be assessed once the injury is stable
      detail: If you are left with a disability, apply for a work capacity assessment (劳动能力鉴定). Talk about settling only when the grade has shown what you are due.
    - command: Go to arbitration if you are not paid
      detail: An employer that failed to insure you must pay the same benefits itself. Injury claims can qualify for a free lawyer, so ask on 12348 if money is short.
  keywords: [workplace accident, workers' comp, workers compensation, industrial injury, injured on the job, building site accident, on the way to work, boss won't report it, uninsured employer, injury payout, sick pay, disability rating, delivery rider injured, fell at work]
