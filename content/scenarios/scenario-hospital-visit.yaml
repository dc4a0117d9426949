order: 45
theme: health
icon: business-outline
itemIds: [start-at-community-clinic, use-official-hospital-referrals, go-to-emergency-triage, emergency-care-before-payment, share-family-medical-account, choose-approved-generics, check-itemized-hospital-bill, keep-medical-record-copies, family-doctor-contract-fees, thank-doctors-without-gifts, seal-disputed-medical-records]
zh-Hans:
  title: 看病想少跑腿、少花钱
  intro: 不急的病从社区卫生服务中心看起，需要专家再请它转诊，这样往往报得更多，还有机会用上大医院预留的号。急病则打 120 或直奔急诊分诊台，没带钱，医院也必须先抢救。看完把费用明细核一遍，病历复印一份带走。
  keywords: [就医流程, 怎么挂号, 挂不上号, 专家号, 黄牛, 三甲医院, 医保报销, 看病贵, 住院, 乱收费, 用家人医保, 要不要送红包, 看诊, 医疗纠纷]
en:
  title: I need a doctor without wasting money
  intro: Take anything that is not urgent to a community health centre (社区卫生服务中心) and let it refer you on, which often means better reimbursement and a chance at slots the big hospital holds back. In an emergency, call 120 or go straight to the triage desk; life-saving care must come before payment. Afterwards, check the itemised bill and take home a copy of your records.
  keywords: [going to hospital, Chinese hospital, how to register, guahao, "can't get an appointment", see a specialist, scalper, GP, health insurance claim, yibao, hospital stay, overcharged, red envelope, malpractice]
