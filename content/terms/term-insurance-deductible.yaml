order: 20
itemIds: [start-at-community-clinic]
zh-Hans:
  term: 医保起付线
  definition: 可报销的医药费里，先由你自己承担的那一段，超过它的部分医保才按比例付。假设住院的可报费用是 5000 元，起付线 800 元，报销 70%，医保付的就是 4200 元的七成，即 2940 元。它的高低随地区和医院级别而变；在参保地经基层逐级转诊住院的，前一家医院付过的可以接着算，具体算法各地不同。
  aliases: [起付线]
  keywords: [门槛费, 起付标准, 免赔额, 自付额, 垫底费, 花多少才能报, 医保怎么算]
en:
  term: Health insurance deductible
  definition: The deductible (起付线) is the first slice of eligible medical costs, which you pay yourself before public insurance covers a share of the rest. With ¥5,000 of eligible hospital costs, an ¥800 deductible and a 70% rate, for example, insurance pays 70% of ¥4,200, or ¥2,940. The amount varies by area and hospital tier. If you are referred upwards from primary care within the area where you are insured, what you paid for the first stay can count towards the next, under local rules.
  aliases: [the deductible]
  keywords: [excess, reimbursement threshold, out of pocket, copay, hospital bill, yibao, minimum spend]
