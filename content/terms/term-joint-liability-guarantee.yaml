order: 31
itemIds: [loan-notes-and-guarantees, avoid-personal-business-guarantees]
zh-Hans:
  term: 连带责任保证
  definition: 替人担保的两种方式里较重的一种：债务一到期没还，债主就可以直接找保证人要。比如你为朋友的 20 万元借款签了这种保证，他逾期后哪怕名下还有房有车，债主也能先让你付全款。另一种叫一般保证，债主通常得先告借款人，强制执行后还不够才轮到你。合同没写明是哪一种的，按一般保证处理。
  aliases: [连带责任保证, 一般保证]
  keywords: [担保人, 连带担保, 连带保证, 作保, 保人, 帮朋友担保, 替人还债, 担保签字]
en:
  term: Joint and several guarantee
  definition: This is the heavier of the two kinds of guarantee (连带责任保证), because the creditor can come straight to you as soon as the debt is overdue. If you give one for a friend's ¥200,000 loan, for example, you can be made to pay it all even while the friend still owns a flat and a car. Under a general guarantee (一般保证), the creditor must normally sue the borrower and exhaust their assets first. A contract that does not say which kind it is counts as general.
  aliases: [joint and several (连带责任保证), joint liability guarantee, general guarantee]
  keywords: [guarantor, co-signer, cosign, surety, personal guarantee, joint liability, friend defaulted]
