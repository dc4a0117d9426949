order: 96
theme: work
icon: airplane-outline
itemIds: [verify-overseas-school-recognition, read-study-abroad-alerts, verify-visa-agency, travel-medical-insurance, student-visa-work-limits, save-consular-hotline, authenticate-foreign-degree]
schedule:
  anchorLabel: { zh-Hans: 出发日期, en: Your departure date }
  offsets:
    - { itemId: verify-overseas-school-recognition, offsetDays: -300 }
    - { itemId: read-study-abroad-alerts, offsetDays: -298 }
    - { itemId: verify-visa-agency, offsetDays: -295 }
    - { itemId: travel-medical-insurance, offsetDays: -30 }
    - { itemId: student-visa-work-limits, offsetDays: -14 }
    - { itemId: save-consular-hotline, offsetDays: -3 }
zh-Hans:
  title: 我打算出国留学
  intro: 付中介费或学费前，到教育部留学服务中心官网查院校名单和加强审查公告。别让中介替你编材料，也别指望靠打工补上学费缺口。
  keywords: [出国读书, 留学中介, 野鸡大学, 水硕, 教育部认可吗, 留服认证, 海外学历, 选学校, 留学签证, 留学生打工, 留学保险, 行前准备, 海归, 海外升学]
en:
  title: I'm planning to study abroad
  intro: Before paying any fees, check the institution list and scrutiny notices of the Chinese Service Center for Scholarly Exchange (留学服务中心). Refuse faked papers, and do not rely on a job to cover tuition.
  keywords: [overseas university, international student, foreign degree, recognised in China, accredited, CSCSE, degree authentication, education agent, study permit, F-1, student work hours, student insurance, pre-departure checklist, exchange year]
