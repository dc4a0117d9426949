order: 102
theme: housing
icon: cube-outline
itemIds: [prioritize-short-commute, rental-deposit-terms, review-phone-plan, smoke-and-co-alarms, replace-gas-hoses, locks-and-sensor-lights, photograph-scene-evidence, rebind-before-changing-number, transfer-social-insurance]
schedule:
  anchorLabel: { zh-Hans: 搬家的日子, en: Your moving day }
  offsets:
    - { itemId: prioritize-short-commute, offsetDays: -35 }
    - { itemId: rental-deposit-terms, offsetDays: -30 }
    - { itemId: review-phone-plan, offsetDays: -14 }
    - { itemId: smoke-and-co-alarms, offsetDays: -5 }
    - { itemId: replace-gas-hoses, offsetDays: -3 }
    - { itemId: locks-and-sensor-lights, offsetDays: -2 }
    - { itemId: photograph-scene-evidence, offsetDays: 0 }
    - { itemId: rebind-before-changing-number, offsetDays: 3 }
    - { itemId: transfer-social-insurance, offsetDays: 14 }
zh-Hans:
  title: 我要搬家或换城市
  intro: 旧住处腾空后录一遍全屋再交钥匙，退押金时就有凭据。新住处赶在第一晚之前，把燃气软管、报警器和门窗锁查好。换城市的话，医保尽量别断过 3 个月，旧手机号等账号都改绑完再注销。
  keywords: [搬家清单, 搬家注意事项, 搬屋, 乔迁, 搬新家, 入住准备, 换房子住, 退租交接, 去外地工作, 跨省搬家, 社保转移, 宽带移机, 换手机号, 入伙]
en:
  title: I'm moving house or changing city
  intro: Film the old place once it is empty and before you return the keys, so that you have proof for your deposit. Check the gas hose, alarms and locks in the new one before your first night there. If you are changing city, try to keep any gap in health insurance within 3 months, and hold on to your old phone number until every account has been switched.
  keywords: [moving checklist, moving home, moving out, moving in, relocating, relocation, removals, new flat, new apartment, another province, transfer social security, move broadband, new phone number, settling in]
