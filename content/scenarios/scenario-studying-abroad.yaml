order: 96
theme: work
icon: airplane-outline
itemIds: [verify-overseas-school-recognition, verify-visa-agency, read-study-abroad-alerts, travel-medical-insurance, student-visa-work-limits, save-consular-hotline, authenticate-foreign-degree]
schedule:
  anchorLabel: { zh-Hans: 出发日期, en: Your departure date }
  offsets:
    - { itemId: verify-overseas-school-recognition, offsetDays: -300 }
    - { itemId: verify-visa-agency, offsetDays: -295 }
    - { itemId: read-study-abroad-alerts, offsetDays: -60 }
    - { itemId: travel-medical-insurance, offsetDays: -30 }
    - { itemId: student-visa-work-limits, offsetDays: -14 }
    - { itemId: save-consular-hotline, offsetDays: -3 }
zh-Hans:
  title: 我打算出国留学
  intro: 付中介费或学费之前，自己到教育部留学服务中心的网站搜校名，认证院校名单和加强审查的公告都要看。中介说“材料我们帮你做”，造假的后果却是你来担。学生签证对打工有限制，做预算时别指望靠兼职补上缺口。
  keywords: [出国读书, 留学中介, 野鸡大学, 水硕, 教育部认可吗, 留服认证, 海外学历, 选学校, 留学签证, 留学生打工, 留学保险, 行前准备, 海归, 海外升学]
en:
  title: I'm planning to study abroad
  intro: Before paying an agent or any tuition, look the institution up yourself at the Chinese Service Center for Scholarly Exchange (留学服务中心), in both its list of institutions and its notices of extra scrutiny. If an agent fabricates your documents, it is you who bears the consequences. Student visas restrict work, so do not count on a part-time job to close a gap in your budget.
  keywords: [overseas university, international student, foreign degree, recognised in China, accredited, CSCSE, degree authentication, education agent, study permit, F-1, student work hours, student insurance, pre-departure checklist, exchange year]
