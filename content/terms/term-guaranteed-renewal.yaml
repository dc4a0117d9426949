order: 15
itemIds: [medical-insurance-guaranteed-renewal]
zh-Hans:
  term: 保证续保
  definition: 写在医疗险条款里的一项承诺：在约定的年限内，只要你按时申请，保险公司就必须照原有条款和事先说好的费率继续承保。比如今年查出重病并理赔了，明年它也不能因此不让你续。没有这项承诺的一年期产品，到期后可能停售或涨价。销售口中的“可以续到老”不算数，要看合同有没有这四个字、管多少年。
  aliases: [保证续保]
  keywords: [百万医疗险, 长期医疗险, 续不上, 拒绝续保, 理赔后还能续吗, 保险停售, 连续投保]
en:
  term: Guaranteed renewal
  definition: Guaranteed renewal (保证续保) is a promise in a medical policy that, for a stated number of years, the insurer must renew on the original terms and agreed rates if you apply on time. If you fall seriously ill and claim this year, for example, it cannot turn you away next year for that reason. A one-year policy without the promise may be withdrawn or repriced when it ends. Look for the exact phrase and its duration in the contract, whatever the salesperson says.
  aliases: [guaranteed renewal]
  keywords: [guaranteed renewable, private health insurance, renewal refused, dropped after claim, million-yuan medical, policy discontinued]
