order: 45
theme: health
icon: business-outline
itemIds: [start-at-community-clinic, use-official-hospital-referrals, go-to-emergency-triage, emergency-care-before-payment, share-family-medical-account, choose-approved-generics, check-itemized-hospital-bill, keep-medical-record-copies, family-doctor-contract-fees, thank-doctors-without-gifts, seal-disputed-medical-records]
zh-Hans:
  title: 看病想少跑腿、少花钱
  intro: 不急的病先去社区卫生服务中心，需要时再转诊，往往报销更多。急病打 120 或直奔急诊分诊台，没带钱医院也必须先抢救。
  keywords: [就医流程, 怎么挂号, 挂不上号, 专家号, 黄牛, 三甲医院, 医保报销, 看病贵, 住院, 乱收费, 用家人医保, 要不要送红包, 看诊, 医疗纠纷]
en:
  title: Seeing a doctor with less cost and hassle
  intro: If it can wait, a community health centre (社区卫生服务中心) is often better reimbursed and can refer you on. In an emergency, call 120 or go to the triage desk; life-saving care must come before payment.
  keywords: [going to hospital, Chinese hospital, how to register, guahao, "can't get an appointment", see a specialist, scalper, GP, health insurance claim, yibao, hospital stay, overcharged, red envelope, malpractice]
