order: 100
theme: housing
icon: cash-outline
itemIds: [rental-deposit-terms, photograph-scene-evidence, record-key-conversations, claim-compensation-without-threats, legal-claim-deadlines]
zh-Hans:
  title: 房东不退押金
  intro: 房东扣押金，得有合同依据或正当理由。趁还进得了门，先把屋里录下来，再让他逐笔说明扣的是什么钱。
  steps:
    - command: 把证据凑齐
      detail: 找出合同、付押金和房租的记录，以及入住、退房时的影像，水电燃气表的读数也要有。钥匙已经交了的，翻翻旧照片和交接当天的聊天。
    - command: 要一份扣款明细
      detail: 请房东列出项目、金额和单据，你拿合同一条条对。口头谈的就录音，原文件别剪辑。
    - command: 发文字催款，定个日子
      detail: 写明应退多少、退到哪个账户、最晚哪天。不要说“不退就曝光你”，这句话可能让他反过来报案。
    - command: 到期不退就投诉
      detail: 把合同、视频和催款记录交给当地管房屋租赁的部门，依据是《住房租赁条例》第十条。
    - command: 仍不退，去法院起诉
      detail: 金额不大的可走小额诉讼，审理期限是 2 个月。诉讼时效为 3 年，期满前催讨并留下记录，就会重新起算。
  keywords: [押金要不回来, 扣押金, 退租, 退房纠纷, 提灯定损, 房东耍赖, 房东拉黑我, 黑心房东, 中介不退钱, 乱扣清洁费, 保证金, 按金, 押租金, 怎么告房东]
en:
  title: My landlord won't return my deposit
  intro: A landlord needs a term in the lease or a proper reason to keep your money. Film the state of the flat while you can still get in, then ask for every deduction to be explained.
  steps:
    - command: Gather your evidence
      detail: Find the lease, your deposit and rent transfers, and any pictures from moving in and out, including the water, electricity and gas meters. If you have returned the keys, look for old photos and messages from that day.
    - command: Ask for an itemised list
      detail: Have the landlord give each charge with its amount and receipt, and check them against the lease. Record any spoken discussion and leave the file unedited.
    - command: Demand payment in writing by a set date
      detail: State the sum, the account and the last day to pay. Do not write “pay or I'll expose you”, which could get you reported to the police.
    - command: Complain when the date passes
      detail: Take the lease, the video and your demand to the local rental housing authority (房屋租赁管理部门). Cite article 10 of the Housing Rental Regulations (住房租赁条例).
    - command: Sue if the money still does not come
      detail: A modest sum can go through the small claims procedure (小额诉讼), which has a 2-month limit for a decision. You have 3 years to sue, and a documented demand within that time restarts the clock.
  keywords: [security deposit, deposit withheld, get my deposit back, landlord kept my money, bond refund, unfair deductions, cleaning fee, wear and tear, damage charges, end of tenancy, move-out dispute, landlord blocked me, sue landlord, apartment deposit]
