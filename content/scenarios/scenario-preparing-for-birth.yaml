order: 117
theme: family
icon: bag-handle-outline
itemIds: [maternal-warning-signs, late-pregnancy-side-sleeping, request-labor-pain-relief, avoid-unneeded-cesarean, waters-breaking-steps, newborn-vitamin-k, newborn-hepatitis-b-dose, newborn-screening-tests, obtain-birth-certificate, enroll-newborn-health-insurance, register-newborn-hukou, postpartum-contraception-spacing, attend-postnatal-checkup, claim-childcare-subsidy]
schedule:
  anchorLabel: { zh-Hans: 预产期, en: The due date }
  offsets:
    - { itemId: maternal-warning-signs, offsetDays: -85 }
    - { itemId: late-pregnancy-side-sleeping, offsetDays: -84 }
    - { itemId: request-labor-pain-relief, offsetDays: -56 }
    - { itemId: avoid-unneeded-cesarean, offsetDays: -42 }
    - { itemId: waters-breaking-steps, offsetDays: -35 }
    - { itemId: newborn-vitamin-k, offsetDays: -24 }
    - { itemId: newborn-hepatitis-b-dose, offsetDays: -24 }
    - { itemId: newborn-screening-tests, offsetDays: -23 }
    - { itemId: obtain-birth-certificate, offsetDays: -22 }
    - { itemId: enroll-newborn-health-insurance, offsetDays: -21 }
    - { itemId: register-newborn-hukou, offsetDays: 0 }
    - { itemId: postpartum-contraception-spacing, offsetDays: 0 }
    - { itemId: attend-postnatal-checkup, offsetDays: 14 }
    - { itemId: claim-childcare-subsidy, offsetDays: 35 }
zh-Hans:
  title: 快生了，前后要办哪些事
  intro: 破水就躺下打 120，出血或胎动明显变少也要马上就医。宝宝出生当天确认打了乙肝首针和维生素 K，出院前办好出生证。
  keywords: [待产, 临产, 孕晚期, 预产期快到了, 生孩子流程, 生产准备, 顺产还是剖腹产, 无痛分娩, 出生证, 出世纸, 新生儿落户, 宝宝医保, 足跟血, 坐月子, 产后复查]
en:
  title: The baby is nearly due
  intro: If your waters break, lie down and call 120; go to hospital at once if you bleed or the baby moves much less. Confirm the hepatitis B and vitamin K jabs on day one, and get the birth certificate before leaving.
  keywords: [giving birth, third trimester, birth plan, labour, labor and delivery, childbirth checklist, C-section, caesarean, pain relief in labour, newborn paperwork, register the birth, hukou, heel prick, postnatal check, postpartum]
