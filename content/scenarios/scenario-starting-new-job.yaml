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
  intro: 落笔前核对单位名称、岗位、工资、合同期限和试用期，有空着的就请对方先填上，签完自己拿走一份。之后还有两件事要回头看：满一个月时有没有书面合同，社保是不是从入职起就在缴。试用期也不例外。
  keywords: [新工作, 第一份工作, 入职注意事项, 劳动合同, 不签合同, 空白合同, 试用期多久, 试用期不交社保, 转正, 五险一金, 劳务派遣, 外包, offer, 雇佣合约]
en:
  title: I'm starting a job and about to sign
  intro: Check the employer's name, your role, pay, contract length and probation, have any blanks filled in, and take your own copy away. Later, confirm that you have a written contract by the end of your first month and that social insurance (社保) runs from your start date. Both apply during probation too.
  keywords: [new job, first job, job offer, onboarding, employment contract, labor contract, no contract yet, blank contract, trial period, social security, agency worker, outsourced, holiday entitlement, vacation days]
