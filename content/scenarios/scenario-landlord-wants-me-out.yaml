order: 101
theme: housing
icon: lock-closed-outline
phoneNumbers: ['110']
itemIds: [respond-to-forced-eviction, lease-survives-home-sale, photograph-scene-evidence, record-key-conversations, get-police-report-receipt, rental-deposit-terms]
zh-Hans:
  title: 租期没到，房东赶我走
  intro: 没有违约，一般就能住到合同期满，房子卖了也一样，先别答应搬。对方换锁、断水电或上门恐吓，就打 110。
  steps:
    - command: 对方来硬的就报警
      detail: 待在安全的地方等警察，不推搡，也不砸门。问清怎么取得出警记录，去派出所报案的要拿回执。
    - command: 存下租约和被赶的证据
      detail: 合同、交租流水和能证明入住日期的材料，各备份一份。被换的锁、停掉的水电拍成视频，催你走的消息别删。
    - command: 文字回复，照常交租
      detail: 请房东写明理由，同时告诉他你要继续履行合同，别因赌气停租而变成违约的一方。他若说房子被法院处置，要查清查封或抵押是否早于你的租约，早于的话你可能得搬。
    - command: 愿意搬，先写好条件
      detail: 押金、没住完的租金和补偿各是多少、哪天到账，双方签字后再交钥匙。
    - command: 谈不拢就投诉、索赔
      detail: 暴力或威胁赶人违反《住房租赁条例》第十二条，可向当地管房屋租赁的部门投诉。临时住宿、搬运等开销留好票据，房东不赔就起诉。
  keywords: [房东赶人, 让我搬走, 提前收房, 房东违约, 房东卖房, 被换锁, 进不了门, 房东断电, 东西被扔出来, 强制清退, 逼迁, 迫迁, 业主收楼, 不涨租就搬]
en:
  title: My landlord wants me out early
  intro: If you have kept to the lease, you can normally stay until it ends, even after a sale, so do not agree to leave yet. Call 110 if the landlord changes the locks, cuts off utilities or threatens you.
  steps:
    - command: Call the police if force is used
      detail: Wait somewhere safe, without shoving anyone or breaking the door. Ask how to get the call-out record (出警记录), and take a receipt (受案回执) if you report it at the station.
    - command: Save proof of the lease and the pressure
      detail: Back up the contract, your rent payments and anything that shows when you moved in. Film the changed lock or the cut-off supply, and keep every message telling you to go.
    - command: Reply in writing and keep paying rent
      detail: Ask for the reason in writing and say that you intend to stay, since withholding rent would put you in breach. If a court is said to be selling the home, check whether the seizure or mortgage came before your lease, in which case you may have to leave.
    - command: If you are willing to go, settle terms first
      detail: Hand over the keys only after you have both signed for the deposit, unused rent and compensation, with a payment date.
    - command: Complain and claim if talks fail
      detail: Using violence or threats breaks article 12 of the Housing Rental Regulations (住房租赁条例), so report it to the local rental housing authority (房屋租赁管理部门). Keep receipts for temporary lodging and removals, and sue if the landlord will not pay.
  keywords: [eviction, evicted, kicked out, locked out, illegal eviction, notice to quit, landlord selling, new owner, landlord broke lease, belongings thrown out, landlord cut electricity, landlord harassment, tenant rights, early termination]
