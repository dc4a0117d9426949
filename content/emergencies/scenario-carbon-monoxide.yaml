order: 4
theme: safety
icon: cloud-outline
emergencyGroup: hazard
phoneNumbers: ['120', '119']
relatedIds: [scenario-cardiac-arrest, scenario-infant-not-breathing, scenario-gas-leak, scenario-seizure]
itemIds: [escape-carbon-monoxide, cpr-and-aed]
zh-Hans:
  title: 屋里的人头晕恶心，像煤气中毒
  shortTitle: 一屋人头晕恶心
  intro: 先出门，再打电话。烧煤、炭或燃气产生的一氧化碳没有气味，一个人难受也要怀疑。
  steps:
    - command: 所有人立刻到室外
      detail: 叫醒睡着的人，扶上走不稳的，路过门窗就顺手推开。有人带不动，你先出去求救。
    - command: 出来后打 120
      detail: 说“怀疑一氧化碳中毒”，报清人数。还有人在屋里，再打 119。
    - command: 叫不醒、没正常呼吸：心肺复苏
      detail: 在室外把他放平，用力压胸口正中，每秒 2 下，直到急救人员接手。孩子每 30 下加吹 2 口气。
    - command: 昏睡但呼吸正常：侧躺
      detail: 松开衣领，盖好保暖，一直看着呼吸。
    - command: 缓过来了也要去医院
      detail: 一出门就好转，反而更像一氧化碳中毒。同屋的人都去查，炉具检修前别回去住。
  warnings:
    - 不要留在屋里找原因。
    - 不要折回去关炉子或救人，等消防员。
    - 不要当成感冒，躺下接着睡。
  keywords: [一氧化碳中毒, 一氧化碳, 煤气中毒, 瓦斯中毒, 煤烟中毒, 中煤毒, 被煤烟熏了, CO 中毒, 一氧化碳报警器响了, 烧炭中毒, 炭火头晕, 烤火头晕, 烧煤头疼, 煤炉头晕, 围炉煮茶头晕, 炭火锅头晕, 洗澡头晕恶心, 燃气热水器中毒, 车里开空调昏睡, 尾气中毒, 全家头晕, 全家头痛, 煤炉叫不醒, 烧炭呕吐, 洗澡昏倒, 樱桃红, 门窗紧闭头晕, 关窗烤肉, 烧炉子起不来, 怠速睡觉, 车库发动车]
en:
  title: Dizzy and sick indoors, maybe from carbon monoxide
  shortTitle: Everyone indoors dizzy and sick
  intro: Get out first, then call. Carbon monoxide from coal, charcoal or gas has no smell, so suspect it even if only one person is ill.
  steps:
    - command: Get everyone outdoors now
      detail: Wake sleepers, support anyone unsteady and open the doors and windows you pass. If you cannot move someone, get out and call for help.
    - command: Call 120 from outside
      detail: Say you suspect carbon monoxide poisoning (一氧化碳中毒) and how many are ill. Call 119 too if anyone is still inside.
    - command: Unresponsive, not breathing normally? CPR
      detail: Lay them flat outdoors and push hard on the centre of the chest, twice a second, until help takes over. Give a child 2 breaths after every 30 pushes.
    - command: Drowsy but breathing? Roll them on their side
      detail: Loosen the collar, keep them warm and check that the breathing stays normal.
    - command: Go to hospital even if you feel better
      detail: Improving in fresh air makes carbon monoxide more likely. Have everyone checked, and stay out until the appliance has been inspected.
  warnings:
    - Do not stay inside to find the source.
    - Do not go back for the stove or a person. Wait for the firefighters.
    - Do not mistake it for flu and go back to bed.
  keywords: [carbon monoxide poisoning, CO poisoning, CO alarm going off, CO detector beeping, gas poisoning, charcoal fumes, coal stove fumes, heater fumes, boiler fumes, generator fumes, exhaust fumes, headache with heater on, dizzy in the shower, indoor barbecue dizzy, drowsy in running car, whole family dizzy, everyone has a headache, car running in garage, heater drowsy, cherry red, sick with heating on, engine running unconscious, barbecue in tent]
