order: 82
theme: money
icon: bed-outline
isSensitive: true
itemIds: [use-relief-shelters, apply-temporary-relief, claim-unemployment-benefit, free-public-job-services, apply-minimum-living-allowance, cut-housing-food-costs, apply-public-rental-housing, keep-resident-health-insurance, emergency-care-before-payment]
zh-Hans:
  title: 没钱吃饭，也快没地方住
  intro: 先解决今晚：救助管理站管吃管住、不收钱，夜里也可以去。得了急病照样打 120，医院不能因为你没钱就不抢救。
  steps:
    - command: 今晚没着落，去救助站
      detail: 它接收没钱吃住、又没有亲友可投靠的人，不认识路就问民警。到了如实说明身份和难处，一般最多住 10 天，想回家还能申请车票。
    - command: 到街道申请临时救助
      detail: 因急病、事故等突发的事断了生计，就找所在地的街道办或乡镇政府，问“小额快救”。不是低保户也能办，通常 3 天内办完，最多给当地 1 个月的低保标准。
    - command: 查查能不能领失业金
      detail: 失业保险缴满 1 年、又不是自己要走的，尽快办失业登记并申领。领取期间，职工医保不用你交钱。
    - command: 通过免费渠道找活
      detail: 拨 12333 问就近的就业服务中心或零工市场，优先看日结、包吃住的。要你先交钱、押证件或借银行卡的，都别去。
    - command: 长期困难，申请低保
      detail: 向户籍地的街道或乡镇提出，要核查全家的收入和财产。公租房可能要排几年，够条件就同时报上名。
  keywords: [身无分文, 走投无路, 吃不上饭, 没钱了, 交不起房租, 无家可归, 流浪, 露宿街头, 没路费回家, 收容所, 困难补助, 急难救助, 没钱看病, 救济金]
en:
  title: I have no money for food or a bed
  intro: 'Deal with tonight first: a relief station (救助管理站) gives free food and a bed, even if you arrive at night. In a medical emergency still call 120, as hospitals must treat you even if you cannot pay.'
  steps:
    - command: Go to a relief station for tonight
      detail: It takes people who cannot pay for food or lodging and have nobody to turn to, and a police officer can direct you. Tell the staff honestly who you are and what has happened; stays normally last up to 10 days, and you can ask for a ticket home.
    - command: Apply for temporary relief
      detail: If sudden illness, an accident or a similar shock has left you with nothing, ask the subdistrict or township office where you are for fast small-sum relief (小额快救). You need not be on benefits; it usually takes no more than 3 days and pays up to 1 month of the local minimum living allowance.
    - command: Check for unemployment benefit
      detail: If you paid unemployment insurance for a year and did not leave by choice, register as unemployed (失业登记) and claim promptly. Your employee health insurance is paid for while you receive it.
    - command: Find work without paying a fee
      detail: Call 12333 for the nearest public job centre or day-labour market, and look for daily pay or jobs with meals and lodging. Avoid anyone who wants money up front, your ID card or the use of your bank card.
    - command: Claim longer-term support
      detail: Apply for the minimum living allowance (低保) where your household is registered; family income and assets are checked. Public rental housing can take years, so join the list now if you qualify.
  keywords: [homeless, nowhere to sleep, sleeping rough, can't afford food, going hungry, penniless, flat broke, destitute, shelter, food bank, welfare, hardship grant, can't pay rent, no fare home]
