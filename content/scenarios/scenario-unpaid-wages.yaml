order: 87
theme: work
icon: cash-outline
itemIds: [save-employment-evidence, identify-wage-debtor, calculate-overtime-pay, recover-unpaid-wages, recover-unpaid-social-insurance, legal-claim-deadlines, apply-legal-aid, pursue-grievances-lawfully]
zh-Hans:
  title: 老板拖着工资不发
  intro: 别一直等，留好证据就拨 12333，投诉和仲裁都不花钱。已经离职的，要在离职后 1 年内申请仲裁。
  steps:
    - command: 证明干了活、欠了多少
      detail: 收齐考勤、工作群消息和以往发工资的记录，没签合同也能用这些。尽量让老板写张欠条，或在微信里确认金额。
    - command: 认准该谁付钱
      detail: 工地上的农民工可以找总承包单位，没有执照的店找出资的老板。给私人家庭干活的不走劳动仲裁，直接去法院。
    - command: 向劳动监察投诉
      detail: 带着材料去人社局，把没给的加班费和没缴的社保一并写上。不要扣人、闯门或动手，那样被处罚的会是你。
    - command: 仍不给，申请劳动仲裁
      detail: 受理后通常 45 天内有结果，急等钱过日子可以请求先予执行。请不起律师，拨 12348 问免费的法律援助。
    - command: 要走，写明是因为欠薪
      detail: 以拖欠工资为由书面解除合同，还可以主张经济补偿。写成“个人原因”，这笔补偿多半就没了。
  keywords: [拖欠工资, 欠薪, 讨薪, 老板跑路, 包工头不给钱, 农民工工资, 克扣工资, 压工资, 离职不结工资, 不给加班费, 劳动局电话, 要工钱, 拖粮, 欠薪水, 一分钱没拿到, 白干]
en:
  title: My boss hasn't paid me
  intro: 'Do not keep waiting: save your evidence and call 12333, as both a complaint and arbitration are free. If you have already left, you must apply for arbitration within 1 year of leaving.'
  steps:
    - command: Prove the work and the amount
      detail: Gather attendance records, work chats and past wage payments, which help even without a contract. Try to get an IOU or a message from the boss confirming the sum.
    - command: Identify who has to pay
      detail: Migrant workers on a building site can claim from the main contractor, and staff of an unlicensed shop from whoever funds it. If you worked for a private household, go straight to court instead of arbitration.
    - command: Complain to the labour inspectorate
      detail: Take your papers to the inspectorate (劳动监察), and include unpaid overtime and social insurance. Do not hold anyone, force your way in or use violence, or you will be the one punished.
    - command: Go to arbitration if you are still unpaid
      detail: Labour arbitration (劳动仲裁) usually decides within 45 days of accepting a case, and you can request advance enforcement (先予执行) if you need the money to live. If you cannot afford a lawyer, call 12348 about free legal aid.
    - command: If you leave, give the real reason
      detail: Ending your contract in writing because of unpaid wages lets you claim severance as well. Writing “personal reasons” will probably forfeit it.
  keywords: [unpaid salary, late pay, wage theft, owed wages, back pay, wage arrears, no paycheck, final pay withheld, docked pay, boss disappeared, contractor won't pay, labor bureau, report my employer, not getting paid, worked for nothing]
