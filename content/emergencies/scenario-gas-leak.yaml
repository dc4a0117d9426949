order: 3
theme: safety
icon: speedometer-outline
emergencyGroup: hazard
phoneNumbers: ['119', '120']
relatedIds: [scenario-carbon-monoxide, scenario-building-fire, scenario-burn-or-scald, scenario-cardiac-arrest]
itemIds: [gas-leak-first-steps]
zh-Hans:
  title: 家里闻到了燃气味
  shortTitle: 闻到燃气味
  intro: 别在屋里打电话，到室外再用手机。一点火花就可能引爆。
  steps:
    - command: 屋里禁用开关、明火和电话
      detail: 灯和电器保持原样，别开也别关。气味很浓或已经头晕，什么都别管，直接带人出去。
    - command: 关上燃气阀门
      detail: 管道气关家里的总阀，罐装气关瓶口的阀。一时找不到就先撤。
    - command: 顺手推开门窗
      detail: 只靠自然通风，别留在屋里等气味散。
    - command: 带所有人走楼梯出去
      detail: 提醒邻居用手敲门，别按门铃。
    - command: 走远了再打电话
      detail: 打燃气公司的抢修电话；没有号码、气味很浓或阀门关不上，打 119。有人不舒服，打 120。
    - command: 等检查过了再回去
      detail: 闻不到味了也要等抢修人员确认安全，并拦住想进去的人。
  warnings:
    - 不要开抽油烟机或排气扇。
    - 不要开灯、关灯或拔插头。
    - 不要抽烟，或点火找漏点。
    - 不要在屋里接打电话。
  keywords: [燃气泄漏, 煤气泄漏, 天然气泄漏, 液化气泄漏, 燃气泄露, 煤气泄露, 煤气漏了, 漏煤气, 煤气味, 天然气味, 瓦斯漏气, 瓦斯外泄, 瓦斯味, 石油气泄漏, 煤气罐漏气, 燃气管漏气, 燃气软管掉了, 煤气忘关了, 燃气报警器响了, 厨房有臭鸡蛋味, 燃气嘶嘶响, 跑气, 燃气还开着, 燃气没关, 灶没打着]
en:
  title: I smell gas at home
  shortTitle: Smell of gas
  intro: Do not call from indoors. One spark can ignite the gas, so use your phone only once you are outside.
  steps:
    - command: No switches, flames or phone calls indoors
      detail: Leave lights and appliances as they are. If the smell is strong or anyone is dizzy, get everyone straight out.
    - command: Turn off the gas
      detail: Close your home's main valve, or the valve on the cylinder. If you cannot find it quickly, leave.
    - command: Open doors and windows as you go
      detail: Let the air clear by itself, and do not wait inside while it does.
    - command: Take everyone out by the stairs
      detail: Warn neighbours by knocking, never with the doorbell.
    - command: Call once you are well away
      detail: Ring the gas company (燃气公司), or 119 if you have no number, the smell is strong or the valve will not close. Call 120 if anyone feels ill.
    - command: Stay out until it has been checked
      detail: Wait for the engineer's all-clear even if the smell has gone, and keep others out too.
  warnings:
    - Do not run the cooker hood or an extractor fan.
    - Do not switch lights on or off, or pull out plugs.
    - Do not smoke or look for the leak with a flame.
    - Do not make or answer calls indoors.
  keywords: [gas leak, leaking gas, gas smell, smells like gas, rotten egg smell, gas odour, gas odor, hissing gas pipe, left the gas on, stove leaking gas, hob leaking gas, gas hose came off, gas cylinder leaking, propane leak, LPG leak, natural gas leak, gas alarm going off, gas escape, gas alarm]
