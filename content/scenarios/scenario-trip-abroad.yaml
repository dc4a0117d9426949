order: 109
theme: housing
icon: airplane-outline
itemIds: [check-travel-advisories, check-medicine-import-rules, check-overseas-driving-license, travel-medical-insurance, overseas-cash-limits, back-up-travel-documents, screen-lock-sim-pin, save-consular-hotline, share-travel-itinerary, never-carry-strangers-parcels, flight-safety-habits, declare-food-at-customs, tour-shopping-refunds]
schedule:
  anchorLabel: { zh-Hans: 出发的日子, en: Your departure day }
  offsets:
    - { itemId: check-travel-advisories, offsetDays: -35 }
    - { itemId: check-medicine-import-rules, offsetDays: -30 }
    - { itemId: check-overseas-driving-license, offsetDays: -21 }
    - { itemId: travel-medical-insurance, offsetDays: -14 }
    - { itemId: overseas-cash-limits, offsetDays: -10 }
    - { itemId: back-up-travel-documents, offsetDays: -5 }
    - { itemId: screen-lock-sim-pin, offsetDays: -5 }
    - { itemId: save-consular-hotline, offsetDays: -3 }
    - { itemId: share-travel-itinerary, offsetDays: -2 }
    - { itemId: never-carry-strangers-parcels, offsetDays: -1 }
    - { itemId: flight-safety-habits, offsetDays: -1 }
    - { itemId: declare-food-at-customs, offsetDays: 2 }
    - { itemId: tour-shopping-refunds, offsetDays: 14 }
zh-Hans:
  title: 我要出国旅游
  intro: 订票前看外交部的安全提醒，并查清要带的药能否入境，有些须至少提前两周申请。旅行险要包含境外看病和医疗转运。
  keywords: [出境游, 第一次出国, 出国玩, 海外旅行, 自由行, 跟团游, 行前准备, 出国带什么, 旅游保险, 旅平险, 带多少现金, 国际驾照, 过海关, 护照丢了, 强制购物]
en:
  title: I'm going abroad on holiday
  intro: Before booking, read the foreign ministry's safety advice and check your medicines, as some need a permit requested at least two weeks ahead. Buy insurance that covers treatment and medical evacuation.
  keywords: [vacation, overseas trip, international travel, travel checklist, what to pack, first time abroad, package tour, backpacking, travel insurance, how much cash, international driving permit, customs, lost passport, embassy, forced shopping]
