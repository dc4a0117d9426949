order: 4
itemIds: [apply-work-injury-recognition, work-capacity-assessment]
zh-Hans:
  term: 工伤认定
  definition: 由人社局正式确认你的伤病是否属于工伤，是领取工伤待遇的前提，单位说了不算。单位应在 30 天内申报，它不报，你或家属可以在受伤后 1 年内自己申请。比如下班路上被车撞了，而你不负主要责任，就可以申请。它只回答“算不算”，伤残几级要另做劳动能力鉴定。
  aliases: [工伤认定]
  keywords: [算不算工伤, 认定工伤, 报工伤, 上班受伤, 上下班车祸, 工伤鉴定, 职灾, 职业病, 公伤, 认定为工伤]
en:
  term: Work injury recognition
  definition: Recognition (工伤认定) is the official decision that an injury or illness counts as work-related, made by the human resources and social security bureau rather than your employer, and work injury benefits depend on it. The employer should apply within 30 days; failing that, you or your family have 1 year from the injury. Being hit by a car on the way home from work can qualify, for example, if you were not mainly at fault. Any lasting disability is graded in a separate assessment.
  aliases: [recognition (工伤认定)]
  keywords: [hurt at work, workers comp, industrial injury, workplace accident, commuting accident, occupational disease, gongshang]
