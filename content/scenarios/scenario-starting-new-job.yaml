order: 84
theme: work
icon: create-outline
itemIds: [read-before-signing, probation-period-limits, dispatch-worker-equal-pay, keep-labor-contract-copy, annual-leave-entitlement, calculate-overtime-pay, demand-written-labor-contract, recover-unpaid-social-insurance]
schedule:
  anchorLabel: { zh-Hans: 入职日期, en: Your first working day }
  offsets:
    - { itemId: read-before-signing, offsetDays: -3 }
    - { itemId: probation-period-limits, offsetDays: -2 }
    - { itemId: dispatch-worker-equal-pay, offsetDays: -2 }
    - { itemId: keep-labor-contract-copy, offsetDays: -1 }
    - { itemId: annual-leave-entitlement, offsetDays: 14 }
    - { itemId: calculate-overtime-pay, offsetDays: 28 }
    - { itemId: demand-written-labor-contract, offsetDays: 32 }
    - { itemId: recover-unpaid-social-insurance, offsetDays: 60 }
zh-Hans:
  title: 刚入职，要签合同了
  intro: 核对单位名称、岗位、工资、期限和试用期，填全再签，自己留一份。书面合同要在一个月内签，社保从入职起就该缴，试用期也一样。
  keywords: [新工作, 第一份工作, 入职注意事项, 劳动合同, 不签合同, 空白合同, 试用期多久, 试用期不交社保, 转正, 五险一金, 劳务派遣, 外包, 拿到 offer, 雇佣合约]
en:
  title: I'm starting a job and about to sign
  intro: Check the employer, role, pay, term and probation, leave no blanks and keep a copy. A written contract is due within a month and social insurance (社保) from your first day, even on probation.
  keywords: [new job, first job, job offer, onboarding, employment contract, labor contract, no contract yet, blank contract, trial period, social security, agency worker, outsourced, holiday entitlement, vacation days]
