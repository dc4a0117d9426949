order: 21
itemIds:
  - chronic-care-cross-province-billing
  - serious-illness-cost-support
  - assess-out-of-province-care
zh-Hans:
  term: 异地就医备案
  definition: 去参保地以外看病之前，先向医保部门登记，这样结账时就能直接报销，不必垫付全款再回去交单据。在医保 App 或“国家异地就医备案”小程序上就能办。它分长期居住和临时外出两类，报销待遇不同。比如父母从老家搬来同住，应选长期居住；专程到外省做一次手术，则属于临时外出。
  aliases: [异地就医备案, 异地备案]
  keywords: [外地看病, 跨省报销, 异地医保, 医保卡外地能用吗, 直接结算, 随迁老人, 外地住院]
en:
  term: Out-of-area care registration
  definition: This registration (异地就医备案) tells your public health insurer in advance that you will be treated outside the area where you are enrolled, so that the hospital bills it directly and you need not pay in full and claim at home. You can file in the insurance app or the national WeChat mini program. There are two categories, reimbursed differently. Parents moving to your city count as long-term residents, for example, while a trip to another province for one operation counts as temporary.
  aliases: [away-from-home registration, register for care away from home, 国家异地就医备案]
  keywords: [hospital in another city, cross-province, direct billing, use insurance elsewhere, medical travel, yibao]
