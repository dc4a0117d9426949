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
  intro: 旧住处录完像再交钥匙，新住处入住前查好燃气软管、报警器和门锁。换城市的话，医保空档尽量别超过 3 个月。
  keywords: [搬家清单, 搬家注意事项, 搬屋, 乔迁, 搬新家, 入住准备, 换房子住, 退租交接, 去外地工作, 跨省搬家, 社保转移, 宽带移机, 换手机号, 入伙]
en:
  title: I'm moving house or changing city
  intro: Film the old place before returning the keys, and check the new one's gas hose, alarms and locks before moving in. If you are changing city, try to keep any gap in health insurance within 3 months.
  keywords: [moving checklist, moving home, moving out, moving in, relocating, relocation, removals, new flat, new apartment, another province, transfer social security, move broadband, new phone number, settling in]
