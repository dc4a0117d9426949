order: 135
theme: law
icon: document-text-outline
itemIds: [make-valid-will, same-sex-partner-documents, name-insurance-beneficiaries, inherited-debt-limits, inherit-without-notarization, claim-deceased-benefits, work-death-benefits, manage-deceased-accounts]
zh-Hans:
  title: 立遗嘱、办继承
  intro: 自己写遗嘱，要全文亲笔、签名并写全年月日。办继承先列清财产和欠债；想放弃就在遗产处理前书面声明，也别动账户里的钱。
  keywords: [遗嘱怎么写, 遗产怎么分, 父债子还, 人死了欠的钱, 房子过户给子女, 去世后存款怎么取, 继承公证, 抛弃继承, 争家产, 独生子女继承, 身后事, 平安纸, 遗赠, 抚恤金]
en:
  title: Making a will or settling an estate
  intro: If you write your own will, do it all by hand, then sign and fully date it. Heirs should list assets and debts first; to renounce, say so in writing before the estate is dealt with and withdraw nothing.
  keywords: [write a will, last will and testament, probate, intestate, died without a will, who gets the house, parent died in debt, deceased bank account, next of kin, beneficiary, notary, disclaim inheritance, estate planning, executor]
