order: 120
theme: family
icon: school-outline
itemIds: [outdoor-time-prevents-myopia, school-sleep-homework-rules, child-screen-time-limits, dental-sealants, read-school-health-report, myopia-exams-and-follow-up, avoid-myopia-cure-products, treat-before-exam-season, child-cycling-age-limits]
zh-Hans:
  title: 孩子上学了，健康怎么管
  intro: 先给睡觉和每天 2 小时的户外活动留足时间，多在户外能降低近视的机会。学校体检有异常，当年就去医院查，别为考试拖延治疗。
  keywords: [小学生健康, 上一年级, 幼小衔接, 学童, 孩子近视, 看不清黑板, 配眼镜, 散瞳, 护眼, 孩子蛀牙, 六龄牙, 脊柱侧弯, 作业太多, 孩子睡不够, 骑车上学]
en:
  title: Keeping my schoolchild healthy
  intro: Make time for enough sleep and for 2 hours outdoors a day, which lowers the chance of short sight. Follow up anything the school health report flags that year, and do not let exams delay treatment.
  keywords: [starting school, primary school, elementary school, child myopia, nearsighted, can't see the board, kids glasses, eye test, screen time, cavities, fissure sealant, scoliosis, too much homework, school checkup, cycling to school]
