order: 46
theme: health
icon: ribbon-outline
isSensitive: true
itemIds: [bring-company-to-diagnosis, keep-medical-record-copies, assess-out-of-province-care, keep-proven-treatment, serious-illness-cost-support, chronic-care-cross-province-billing, dual-channel-pharmacy-reimbursement, check-itemized-hospital-bill, postpone-irreversible-decisions, exercise-after-colon-cancer]
zh-Hans:
  title: 我或家人查出了大病
  intro: 刚听到诊断时脑子一片空白很正常，不必这几天就把所有事想清楚。眼下最要紧的是病人身边有人，正规治疗不耽误。
  steps:
    - command: 头一周别让病人独自扛
      detail: 找人陪诊、陪着回家，帮忙记下医生的话。有了不想活的念头，马上告诉身边的人并打 12356，打不通或眼下有危险就打 120；胸口难受也要立即就医。
    - command: 把检查资料收成一套
      detail: 向医院复印病理报告、出院小结等病历，连同片子装在一起，见哪位医生都带着。
    - command: 先问本地能不能治
      detail: 请二级或三级医院的主任、副主任医师判断。确实要去外省，问明报销比例、办好异地就医备案再动身。
    - command: 按商定的方案开始治疗
      detail: 不为试偏方推迟手术或用药。亲友推荐的草药、补品，入口前都给主治医生过目。
    - command: 借钱之前，先问医保
      detail: 问清大病保险、门诊慢特病和“双通道”药店各能报什么。剩下的还是付不起，向街道或乡镇申请医疗救助，不碰网贷。
    - command: 请病假，先不辞职卖房
      detail: 职工按工龄有 3–24 个月的医疗期，其间仍有病假工资。难以反悔的决定，等治疗安排清楚、心定下来再议。
  keywords: [确诊癌症, 恶性肿瘤, 得了重病, 重疾, 绝症, 晚期, 白血病, 尿毒症, 爸爸得癌, 妈妈得癌, 化疗, 没钱治病, 去北京看病, 重大伤病]
en:
  title: One of us has a serious diagnosis
  intro: It is normal to go blank at the news, and you need not work everything out this week. For now, make sure that the patient has company and that proper treatment is not delayed.
  steps:
    - command: Arrange company for the first week
      detail: Have someone attend appointments, take notes and see the patient home. For thoughts of suicide, tell someone and call 12356 at once, or 120 if nobody answers or the danger is immediate; chest discomfort also needs urgent care.
    - command: Gather the records in one file
      detail: Ask the hospital for copies, including the pathology report and discharge summary. Take them, with the scans, to every doctor you see.
    - command: Ask whether it can be treated locally
      detail: Put the question to a chief or associate chief physician at a secondary or tertiary hospital. If you must go to another province, check the reimbursement rate and register (异地就医备案) before leaving.
    - command: Start the treatment you agreed
      detail: Never put off surgery or medicine to try a folk cure. Show the treating doctor any herbs or tonics from well-wishers before taking them.
    - command: Ask the insurance office before borrowing
      detail: Find out what critical illness insurance (大病保险), chronic disease status (门诊慢特病) and dual-channel pharmacies (双通道) cover. If the rest is beyond you, apply to your subdistrict or township for medical assistance (医疗救助) and avoid online lenders.
    - command: Take sick leave, and keep the job and home
      detail: Employees have 3–24 months of protected leave with sick pay, depending on length of service. Leave irreversible decisions until the treatment plan is clear and the shock has eased.
  keywords: [diagnosed with cancer, malignant tumour, tumor, bad news from doctor, terminal illness, stage 4, leukaemia, kidney failure, dad has cancer, mum has cancer, mom has cancer, chemo, "can't afford treatment", second opinion]
