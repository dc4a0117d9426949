order: 93
theme: work
icon: trail-sign-outline
itemIds: [student-aid-and-loans, weigh-study-against-work, compare-career-entry-requirements, vocational-school-pathways, funded-teacher-doctor-programs, minimum-working-age, adult-degree-routes]
zh-Hans:
  title: 中学毕业，读书还是工作
  intro: 只是卡在学费上，先问学校能申请哪些资助；分数不够普高，读中职也能升学。未满 16 周岁别去打工，普通单位招你就是违法。
  keywords: [没考上高中, 中考落榜, 高考没考好, 不想读书了, 辍学, 初中毕业能干什么, 上不起大学, 读职高, 中专, 技校, 高职单招, 填志愿, 公费师范生, 几岁能打工]
en:
  title: 'Leaving school: study on or start work?'
  intro: If fees are the obstacle, ask the school about aid; if your marks fall short, vocational school (中职) can still lead to college. Take no job before 16, as ordinary employers cannot legally hire you.
  keywords: [school leaver, drop out, failed exams, gaokao, zhongkao, after high school, can't afford college, tuition fees, financial aid, trade school, technical college, is university worth it, legal working age, funded teacher training]
