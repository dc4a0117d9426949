order: 93
theme: work
icon: trail-sign-outline
itemIds: [student-aid-and-loans, weigh-study-against-work, compare-career-entry-requirements, vocational-school-pathways, funded-teacher-doctor-programs, minimum-working-age, adult-degree-routes]
zh-Hans:
  title: 中学毕业，读书还是工作
  intro: 如果只是卡在学费上，先向学校问过免学费、助学金和助学贷款再决定。分数不够普高，从中职也能接着升学；比较时，要把早挣的几年工资和往后几十年的收入差距放在一起看。未满 16 周岁的，普通单位招你就是违法，别去。
  keywords: [没考上高中, 中考落榜, 高考没考好, 不想读书了, 辍学, 初中毕业能干什么, 上不起大学, 读职高, 中专, 技校, 高职单招, 填志愿, 公费师范生, 几岁能打工]
en:
  title: 'Leaving school: study on or start work?'
  intro: If fees are the only obstacle, ask the school about waivers, grants and student loans before deciding. Vocational school (中职) can still lead to college if your marks fall short, and a few early years of wages should be weighed against decades of difference in pay. Under 16, an ordinary employer cannot legally hire you, so avoid any that would.
  keywords: [school leaver, drop out, failed exams, gaokao, zhongkao, after high school, can't afford college, tuition fees, financial aid, trade school, technical college, is university worth it, legal working age, funded teacher training]
