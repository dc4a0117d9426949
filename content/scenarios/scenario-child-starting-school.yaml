order: 120
theme: family
icon: school-outline
itemIds: [outdoor-time-prevents-myopia, school-sleep-homework-rules, child-screen-time-limits, dental-sealants, read-school-health-report, myopia-exams-and-follow-up, avoid-myopia-cure-products, treat-before-exam-season, child-cycling-age-limits]
zh-Hans:
  title: 孩子上学了，健康怎么管
  intro: 排课外班之前，先给睡觉和每天 2 小时的户外活动留足时间，后者能降低近视的机会。6 岁前后新的大牙长好了，带去做窝沟封闭。学校体检单上的视力、脊柱等异常，当年就到医院查清，该治的别为考试往后推。
  keywords: [小学生健康, 上一年级, 幼小衔接, 学童, 孩子近视, 看不清黑板, 配眼镜, 散瞳, 护眼, 孩子蛀牙, 六龄牙, 脊柱侧弯, 作业太多, 孩子睡不够, 骑车上学]
en:
  title: Keeping my schoolchild healthy
  intro: Before booking extra classes, set aside enough time for sleep and for the 2 hours outdoors each day that lower the chance of short sight. Have the first adult molars sealed (窝沟封闭) once they come through, at about age 6. If the school health report flags eyesight, the spine or anything else, follow it up that year, and do not let exams delay treatment.
  keywords: [starting school, primary school, elementary school, child myopia, nearsighted, can't see the board, kids glasses, eye test, screen time, cavities, fissure sealant, scoliosis, too much homework, school checkup, cycling to school]
