order: 3
itemIds: [recover-unpaid-wages, legal-claim-deadlines]
zh-Hans:
  term: 劳动仲裁
  definition: 员工和单位为工资、辞退等事争执不下时，请仲裁委员会裁决的程序。它不收费，劳动纠纷一般要先走这一步，不服结果再去法院。申请期限是知道或应当知道权益受损后的 1 年，在职期间的欠薪则从离职时算起。比如你今年 3 月离职时还有工资没结清，就要赶在明年 3 月的同一天之前申请。
  aliases: [劳动仲裁]
  keywords: [仲裁委, 告公司, 告老板, 劳动纠纷, 劳资争议, 劳动局, 劳动官司]
en:
  term: Labour arbitration
  definition: Labour arbitration (劳动仲裁) is the free procedure in which a local commission decides a dispute between employee and employer over pay, dismissal and the like. You normally have to use it before a court will hear the case. Apply within 1 year of when you knew, or should have known, of the wrong; for wages withheld while you were employed, the year starts when you leave. If you left this March with pay outstanding, for example, file before the same date next March.
  aliases: [labour arbitration]
  keywords: [labor arbitration, employment tribunal, sue my employer, work dispute, labour bureau, wage claim]
