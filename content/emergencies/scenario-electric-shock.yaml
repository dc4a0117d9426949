order: 3
theme: safety
icon: flash-outline
emergencyGroup: injury
phoneNumbers: ['120', '119']
relatedIds: [scenario-cardiac-arrest, scenario-infant-not-breathing, scenario-burn-or-scald]
itemIds: [electric-shock-first-aid, cpr-and-aed, cool-burns-with-water]
zh-Hans:
  title: 有人触电了
  shortTitle: 触电
  intro: 他可能还连着电，你一碰也会触电。
  steps:
    - command: 别碰他，先拉总闸或拔插头
      detail: 手要干燥，脚别踩水，同时喊人打 120。如果是高压线或变压器，退远打 119 和 120，等供电部门断电。
    - command: 断不了电：用干燥木棍拨开
      detail: 站在干燥处，用干的木棍或塑料杆把电线拨离他。这个办法仅限家用电。
    - command: 确定没电了，再上前叫他
      detail: 看他有没有反应、呼吸是否正常。还没人打 120，就开免提打。
    - command: 叫不醒、没正常呼吸：心肺复苏
      detail: 让他仰躺，用力压胸口正中，每秒 2 下，孩子每 30 下加吹 2 口气。有 AED（除颤器）就开机照做。
    - command: 呼吸正常：躺着等救护车
      detail: 没醒就让他侧躺。有烧伤，在远离电源处用凉水冲 20 分钟，再盖上干净的布。
    - command: 看着没事也要就医
      detail: 皮肤上没有痕迹，电流也可能已经伤到心脏或身体内部。
  warnings:
    - 不要在断电前用手拉他。
    - 不要用湿的或金属的东西拨电线。
    - 不要踏进可能带电的水里。
    - 不要靠近落地的高压线，拿着木棍也不行。
  keywords: [被电了, 电到了, 电着了, 被电打了, 电击, 电击伤, 电晕了, 被电吸住, 感电, 漏电电到人, 热水器漏电, 洗澡触电, 孩子摸插座, 手插进插座, 碰到电线, 高压电, 高压线掉了, 电线掉水里, 电烧伤, 触电, 碰到电缆, 漏电, 换灯泡发麻]
en:
  title: Someone has had an electric shock
  shortTitle: Electric shock
  intro: The current may still be flowing, and touching them could shock you too.
  steps:
    - command: Don't touch them. Cut the power first
      detail: With dry hands and feet, switch off at the mains or pull the plug, and have someone call 120. For a power line or transformer, stay well back, call 119 and 120, and wait for the supply to be cut.
    - command: Can't cut the power? Use a dry wooden stick
      detail: Stand somewhere dry and push the wire off them with dry wood or plastic. This is for household current only.
    - command: Go to them only once the current is off
      detail: Check for a response and normal breathing. If nobody has called 120, call on speakerphone.
    - command: Unresponsive, not breathing normally? CPR
      detail: Lay them face up and push hard mid-chest, twice a second, adding 2 breaths every 30 pushes for a child. Use an AED (defibrillator) if there is one.
    - command: Breathing normally? Keep them lying down
      detail: Roll them on their side if unconscious. Well away from the electrics, cool any burn with water for 20 minutes and cover it with a clean cloth.
    - command: See a doctor even if they seem fine
      detail: Current can harm the heart or other organs without marking the skin.
  warnings:
    - Do not grab them while the power is on.
    - Do not move a wire with anything wet or metal.
    - Do not step into water that may be live.
    - Do not approach a fallen power line, even with a stick.
  keywords: [electrocuted, electrocution, electrical shock, got shocked, zapped, live wire, touched a wire, exposed wire, finger in socket, finger in outlet, shock from appliance, shock in the shower, mains shock, high voltage, downed power line, fallen cable, electrical burn, can't let go of wire, appliance fell in water, chewed power cord, hair dryer in bath]
