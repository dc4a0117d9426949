order: 27
itemIds: [appoint-future-guardian, same-sex-partner-documents, legal-capacity-and-guardianship]
zh-Hans:
  term: 意定监护
  definition: 成年人趁头脑清楚，和信任的人或组织书面约定：将来自己部分或完全丧失判断能力时，由对方担任监护人。人选不必是亲属，并且优先于配偶、父母、子女这套法定顺序。比如一位独居老人选了常来照应的侄女，签约后仍是自己当家，日后失智才由侄女做主。法律不强制公证，但办了能少些争议。
  aliases: [意定监护]
  keywords: [指定监护人, 监护协议, 监护公证, 老了谁签字, 无儿无女, 丁克养老, 失智谁做主, 持久授权书]
en:
  term: Guardianship by advance appointment
  definition: In this arrangement (意定监护), an adult of sound mind agrees in writing with a trusted person or organisation that they will act as guardian if the adult later loses some or all mental capacity. The choice need not be a relative, and it overrides the default order of spouse, parents and children. A man living alone might name the niece who looks in on him, for example, and keep running his own affairs unless dementia makes that impossible. Notarising it is optional but heads off disputes.
  aliases: [voluntary guardianship, guardianship agreement]
  keywords: [voluntary guardianship, lasting power of attorney, health care proxy, next of kin, who decides for me, ageing without children]
