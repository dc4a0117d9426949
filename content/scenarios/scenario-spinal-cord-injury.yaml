order: 60
theme: health
icon: accessibility-outline
phoneNumbers: ['120']
itemIds: [autonomic-dysreflexia-first-aid, spinal-injury-bladder-care, wheelchair-pressure-relief, choose-qualified-rehabilitation, spinal-injury-mental-health, protect-caregiver-health]
zh-Hans:
  title: 脊髓损伤后，回家怎么照护
  intro: 排尿和皮肤出了问题，本人可能感觉不到，要每天查看。突然剧烈头痛或大汗可能是血压猛升，伤在第 6 胸髓及以上的尤其要防。
  steps:
    - command: 突发头痛或大汗：扶他坐起，打 120
      detail: 别让他躺下，也别喂降压药。等车时松开勒身的衣物，看尿是不是憋住了、有没有便秘。
    - command: 照医生定的办法排尿
      detail: 发烧、尿变浑或变臭，或漏尿、痉挛变多，要及时就诊。一切顺利，也至少每一两年查一回肾和膀胱，风险高的约半年做一次超声。
    - command: 每天定时看一遍皮肤
      detail: 重点是坐着受力的两侧臀部和尾骨，和昨天不一样就早点找医生。轮椅要合身，再配上减压坐垫。
    - command: 训练量听康复团队的
      detail: 找设有康复医学科、配了专职治疗师的机构。回家照计划练，别因为心急私自加码。
    - command: 常问问他心里怎么样
      detail: 伤后好几年仍可能很难熬，多听，少劝。他说起不想活，就陪着他打 12356 并就医，眼下有危险打 120。
    - command: 照护的人也要有人替
      detail: 和家人排好轮班，向残联或民政部门打听托养、日间照料。你自己的药和复诊别落下。
  keywords: [截瘫, 高位截瘫, 四肢瘫, 瘫痪护理, 下半身没知觉, 颈椎受伤, 脊椎损伤, 脊损, 坐轮椅, 导尿, 尿管堵了, 褥疮, 压疮, 复健]
en:
  title: Home care after a spinal cord injury
  intro: Bladder and skin trouble may not be felt, so check both every day. A sudden, severe headache or heavy sweating can mean soaring blood pressure, especially with an injury at T6 or above.
  steps:
    - command: "Sudden headache or sweating: sit them up, call 120"
      detail: Do not lay them down or give blood pressure tablets. While you wait, loosen anything tight and check for a full bladder or constipation.
    - command: Keep to the agreed bladder routine
      detail: See a doctor promptly for fever, cloudy or foul urine, or more leaks or spasms than usual. Even when all is well, have the kidneys and bladder checked at least every year or two, with an ultrasound about every six months if the risk is high.
    - command: Look at the skin at a set time each day
      detail: Concentrate on the sitting bones and tailbone, and get early advice about any change. The wheelchair should fit the person and have a pressure-relieving cushion.
    - command: Let the rehabilitation team set the pace
      detail: Look for a department of rehabilitation medicine (康复医学科) with therapists on its staff. Follow their plan at home without adding to it.
    - command: Keep asking how they are coping
      detail: It can stay hard for years, and listening helps more than cheering them up. If they speak of not wanting to live, call 12356 together and see a doctor, or call 120 if the danger is immediate.
    - command: Give the carer time off
      detail: Set up a family rota, and ask the Disabled Persons' Federation (残联) or civil affairs office about residential and day care. Keep up your own medicines and appointments.
  keywords: [paraplegia, quadriplegia, tetraplegia, paralysed, paralyzed, SCI, broken neck, autonomic dysreflexia, blocked catheter, neurogenic bladder, pressure sores, bedsores, rehab, caregiver]
