order: 126
theme: family
icon: leaf-outline
phoneNumbers: ['120', '110']
itemIds: [first-steps-after-death, request-timely-autopsy, obtain-death-certificate, company-in-early-grief, arrange-funeral-home-transport, verify-funeral-agents, check-funeral-charges, cancel-deceased-hukou, postpone-irreversible-decisions]
schedule:
  anchorLabel: { zh-Hans: 亲人去世的日子, en: The day they died }
  offsets:
    - { itemId: first-steps-after-death, offsetDays: 0 }
    - { itemId: request-timely-autopsy, offsetDays: 0 }
    - { itemId: obtain-death-certificate, offsetDays: 0 }
    - { itemId: company-in-early-grief, offsetDays: 0 }
    - { itemId: arrange-funeral-home-transport, offsetDays: 0 }
    - { itemId: verify-funeral-agents, offsetDays: 0 }
    - { itemId: check-funeral-charges, offsetDays: 0 }
    - { itemId: cancel-deceased-hukou, offsetDays: 1 }
    - { itemId: postpone-irreversible-decisions, offsetDays: 5 }
zh-Hans:
  title: 家人刚去世，后事怎么办
  intro: 不能确定人已经离世的，立刻打 120。叫一位亲友来陪你，自己的药照常吃，胸口疼或半边身子无力也要叫救护车。
  steps:
    - command: 意外或原因不明，打 110
      detail: 独居多日才被发现，或拿不准算哪种情况的，也先报警。警察到之前，不挪动、不擦洗遗体，屋里的东西保持原样。
    - command: 对死因有异议，马上提尸检
      detail: 尸检须在去世后 48 小时内进行，能冻存遗体的可延至 7 日，火化后就无法再查。联系殡仪馆之前就书面向医院提出，并要求当着你的面封存病历。
    - command: 开死亡证明
      detail: 在医院去世的找医院，在家病故的找社区卫生服务中心或乡镇卫生院，报了警的听警方安排。当场核对姓名和身份证号，多复印几份。
    - command: 直接联系殡仪馆
      detail: 先看价目表再选项目，票据和火化证明都收好。对主动找上来的“一条龙”，向民政部门问过备案再谈。
    - command: 到派出所注销户口
      detail: 带上死亡证明和户口簿。城市须在安葬之前办，农村的期限是一个月。
  keywords: [爸爸去世, 妈妈去世, 老人走了, 在家去世, 过世, 往生, 过身, 人没了, 丧事流程, 白事, 办葬礼, 身后事, 火葬场, 殡葬费用, 销户]
en:
  title: Someone in my family has just died
  intro: If you are not certain the person has died, call 120 now. Ask someone to be with you, keep taking your own medicines, and call an ambulance if you get chest pain or weakness on one side.
  steps:
    - command: Call 110 if it was an accident or unexplained
      detail: Call too if they lived alone and were found days later, or if you are unsure. Until the police arrive, do not move or wash the body, and leave the room as it is.
    - command: If you dispute the cause, ask for an autopsy now
      detail: It must take place within 48 hours of death, or 7 days where the body can be kept frozen, and is impossible after cremation. Ask the hospital in writing before you contact a funeral home, and have it seal the medical records (封存病历) in your presence.
    - command: Get the death certificate
      detail: The certificate (死亡证明) comes from the hospital, or the community or township health centre after a natural death at home; if the police attended, follow their directions. Check the name and ID number on the spot and make several copies.
    - command: Contact the funeral home directly
      detail: See the price list at the funeral home (殡仪馆) before choosing services, and keep the receipts and cremation certificate. If an agent approaches you with a package, check their filing with the civil affairs bureau (民政部门) first.
    - command: Cancel the household registration
      detail: Take the death certificate and household register (户口簿) to the police station. This is due before the burial in cities, and within a month in the countryside.
  keywords: [dad died, mum died, mom passed away, died at home, found dead, what to do after a death, funeral arrangements, funeral costs, undertaker, mortuary, post-mortem, register a death, cancel hukou, next of kin, bereavement checklist]
