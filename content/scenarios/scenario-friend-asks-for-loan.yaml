order: 128
theme: law
icon: cash-outline
itemIds: [loan-notes-and-guarantees, read-before-signing, refuse-loan-face-scans, spouse-debt-liability, record-key-conversations, legal-claim-deadlines, pursue-grievances-lawfully]
zh-Hans:
  title: 朋友找我借钱或担保
  intro: 答应之前，先假设这笔钱最后全由你出，看自己受不受得了；担保和帮忙刷脸也照此掂量。决定借，就先拿到借条，再转账。钱已经借出去又要不回来的，用文字催一次并保存，别让 3 年的诉讼时效白白过去。
  keywords: [借钱不还, 欠钱不还, 借条怎么写, 欠条, 没打借条, 亲戚借钱, 担保人, 作保, 连带保证人, 帮人贷款, 要账, 借据, 借钱后被拉黑, 民间借贷]
en:
  title: A friend wants a loan or a guarantee
  intro: Before you agree, assume the whole sum will come out of your pocket and ask whether you could bear it; a guarantee or a face scan for their loan deserves the same test. If you do lend, get a signed loan note (借条) first and pay by transfer. If you are already waiting to be repaid, demand the money in writing and keep the message before the 3-year limit on claims runs out.
  keywords: [owes me money, won't pay me back, lend money, IOU, promissory note, guarantor, co-sign, cosigner, borrow from me, family loan, nothing in writing, chase a debt, stand surety]
