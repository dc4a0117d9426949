order: 22
itemIds: [chronic-care-cross-province-billing]
zh-Hans:
  term: 门诊慢特病
  definition: 医保为需要长期在门诊治疗的病单设的一类报销待遇，高血压、糖尿病、透析和癌症放化疗都是常见的病种。光有诊断还不够，要在参保地办理认定，病种范围和报销标准各地不同。比如确诊糖尿病后通过了认定，此后治这个病的门诊药费就可以按这类待遇结算。想在外省直接报，还得另办异地就医备案，而且只有部分病种可以。
  aliases: [门诊慢特病, 慢特病]
  keywords: [门特, 门慢, 慢病卡, 慢病本, 特殊病种, 慢性病报销, 大病门诊, 长期吃药报销]
en:
  term: Outpatient cover for chronic and special diseases
  definition: This is a separate public insurance benefit (门诊慢特病) for long-term outpatient treatment, commonly for high blood pressure, diabetes, dialysis and cancer. A diagnosis alone is not enough, because the status must be approved where you are insured, and the list of diseases and the rates vary locally. Once your diabetes is approved, for example, outpatient medicines for it are billed under this benefit. Claiming on the spot in another province works only for some diseases, and also needs an out-of-area care registration.
  aliases: [chronic and special disease status, 门诊慢特病]
  keywords: [long-term condition, repeat prescription costs, chronic illness reimbursement, hypertension, chemotherapy cover, special disease card]
