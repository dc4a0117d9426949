order: 128
theme: law
icon: cash-outline
itemIds: [loan-notes-and-guarantees, read-before-signing, refuse-loan-face-scans, spouse-debt-liability, record-key-conversations, legal-claim-deadlines, pursue-grievances-lawfully]
zh-Hans:
  title: 朋友找我借钱或担保
  intro: 借钱或担保前，先想清这笔钱全由你出是否受得了；要借就先拿借条再转账。对方拖着不还，在 3 年时效内用文字催款并留底。
  keywords: [借钱不还, 欠钱不还, 借条怎么写, 欠条, 没打借条, 亲戚借钱, 担保人, 作保, 连带保证人, 帮人贷款, 要账, 借据, 借钱后被拉黑, 民间借贷]
en:
  title: A friend wants a loan or a guarantee
  intro: Lend or guarantee only what you could afford to lose, and get a signed loan note (借条) before you transfer. If you are not repaid, demand it in writing within the 3-year limit and keep a copy.
  keywords: [owes me money, won't pay me back, lend money, IOU, promissory note, guarantor, co-sign, cosigner, borrow from me, family loan, nothing in writing, chase a debt, stand surety, ghosted after borrowing]
