order: 135
theme: law
icon: document-text-outline
itemIds: [make-valid-will, same-sex-partner-documents, name-insurance-beneficiaries, inherited-debt-limits, inherit-without-notarization, claim-deceased-benefits, work-death-benefits, manage-deceased-accounts]
zh-Hans:
  title: 立遗嘱、办继承
  intro: 遗嘱最容易坏在形式上，自己写就要全文亲笔、签名、写全年月日。亲人已经去世的，先把财产和欠债都列清楚，再去取钱。继承人只在所得遗产的范围内还债；打算放弃继承，要在遗产处理前书面声明，也别动账户里的钱。
  keywords: [遗嘱怎么写, 遗产怎么分, 父债子还, 人死了欠的钱, 房子过户给子女, 去世后存款怎么取, 继承公证, 抛弃继承, 争家产, 独生子女继承, 身后事, 平安纸, 遗赠, 抚恤金]
en:
  title: Making a will or settling an estate
  intro: Wills most often fail on formalities, so if you write your own, do it all by hand, sign it and give the full date. After a death, list the assets and the debts before withdrawing anything. Heirs repay debts only up to the value of what they inherit; to renounce an inheritance, do so in writing before the estate is dealt with, and leave the accounts untouched.
  keywords: [write a will, last will and testament, probate, intestate, died without a will, who gets the house, parent died in debt, deceased bank account, next of kin, beneficiary, notary, disclaim inheritance, estate planning, executor]
