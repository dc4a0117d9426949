order: 118
theme: family
icon: happy-outline
itemIds: [safe-infant-sleep, young-infant-fever-emergency, newborn-jaundice-warning-signs, breastfeeding-and-first-foods, prepare-formula-safely, infant-vitamin-d, never-shake-baby, use-child-car-seat, complete-childhood-vaccines, no-honey-for-infants, vegetarian-mother-baby-nutrition, early-peanut-introduction, choose-diapers-by-fit, borrow-baby-gear-first]
schedule:
  anchorLabel: { zh-Hans: 宝宝出生的日子, en: Your baby's date of birth }
  offsets:
    - { itemId: borrow-baby-gear-first, offsetDays: -30 }
    - { itemId: use-child-car-seat, offsetDays: -21 }
    - { itemId: choose-diapers-by-fit, offsetDays: -14 }
    - { itemId: safe-infant-sleep, offsetDays: 0 }
    - { itemId: breastfeeding-and-first-foods, offsetDays: 0 }
    - { itemId: newborn-jaundice-warning-signs, offsetDays: 0 }
    - { itemId: young-infant-fever-emergency, offsetDays: 0 }
    - { itemId: prepare-formula-safely, offsetDays: 1 }
    - { itemId: infant-vitamin-d, offsetDays: 1 }
    - { itemId: never-shake-baby, offsetDays: 4 }
    - { itemId: no-honey-for-infants, offsetDays: 5 }
    - { itemId: vegetarian-mother-baby-nutrition, offsetDays: 7 }
    - { itemId: complete-childhood-vaccines, offsetDays: 18 }
    - { itemId: early-peanut-introduction, offsetDays: 122 }
zh-Hans:
  title: 宝宝回家了，怎么照顾
  intro: 让宝宝仰睡在你屋里的小床上，床垫要硬，不放枕头和被子。未满 3 个月时体温达到 38 ℃，不管几点都去医院。
  keywords: [新手爸妈, 新生儿护理, 带娃, 宝宝红屁股, 凑 BB, 宝宝睡姿, 趴睡, 喂奶, 冲奶粉, 泡奶, 加辅食, 宝宝一直哭, 打预防针, 尿不湿, 婴儿用品清单]
en:
  title: The baby is home. How do we cope?
  intro: Put the baby to sleep on their back in a cot in your room, on a firm mattress with no pillow or quilt. Take a baby under 3 months with a temperature of 38 °C or more to hospital, whatever the hour.
  keywords: [new parents, newborn care, first-time mum, new mom, crib, co-sleeping, SIDS, breastfeeding, bottle feeding, weaning, starting solids, baby won't stop crying, baby jabs, nappies, diapers]
