order: 1
itemIds:
  - recover-unpaid-social-insurance
  - handle-social-insurance-gaps
  - uninsured-work-injury-benefits
  - withdraw-housing-fund
zh-Hans:
  term: 五险一金
  definition: “五险”是养老、医疗、失业、工伤和生育保险，合称社保；“一金”是住房公积金，由你和单位一起存入，余额归你。给员工缴社保是单位的法定义务，不是可给可不给的福利。比如公司说“转正后再上社保”，或让你签字放弃，你仍然可以要求从入职那天补起。投诉要趁早，欠缴停止后过了 2 年，劳动监察就不再查处。
  aliases: [公积金, 社保]
  keywords: [社保是哪五险, 社会保险, 三险一金, 六险二金, 劳保, 工资扣了什么, 强积金, 五险一金, 住房公积金]
en:
  term: Five social insurances and the housing fund
  definition: The package known as 五险一金 combines pension, medical, unemployment, work injury and maternity insurance with the housing provident fund, an account that you and your employer both pay into and that belongs to you. Paying social insurance is an employer's legal duty, not a perk. If a company says cover starts only after probation, or has you sign a waiver, you can still demand contributions back to your first day. Complain promptly, because labour inspectors will not take it up more than 2 years after the underpayment ended.
  aliases: [social insurance, housing provident fund, housing fund]
  keywords: [social security, shebao, gongjijin, wuxian yijin, payslip deductions, national insurance, employee benefits]
