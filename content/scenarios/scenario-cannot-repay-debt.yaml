order: 81
theme: money
icon: card-outline
isSensitive: true
itemIds: [negotiate-debt-repayment, compare-annualized-loan-rates, check-credit-report, cut-housing-food-costs, refuse-falsified-loan-applications, disclose-assets-in-enforcement, correct-defaulter-listing, legal-fresh-start-procedures, mental-health-helplines]
zh-Hans:
  title: 信用卡、网贷还不上了
  intro: 单是还不起钱不会坐牢，别躲，也别借新还旧，主动找放款方谈。被债压得不想活时，先拨心理援助热线 12356。
  steps:
    - command: 把欠款列成一张表
      detail: 对照各个 App 和信用报告，写下每笔的余额、年化利率和还款日。缺口再大也别用假材料去借，那可能构成犯罪。
    - command: 算出每月还得起多少
      detail: 先留出吃饭、住房和看病的钱。剩下的数就是协商的上限，超过它的方案不要答应。
    - command: 自己打官方客服协商
      detail: 带着失业、生病或收入的证明，申请信用卡个性化分期（最长 5 年）或网贷延期，谈成后要书面协议。对方可以不同意，那就过些天再谈，别花钱请中介。
    - command: 催收越界就投诉
      detail: 正常的来电要接，欠着信用卡换号躲催收，可能被认定为恶意透支而获刑。遇到辱骂、骚扰亲友，录音后向放款方投诉，银行不管就打 12378；受到人身威胁打 110。
    - command: 被起诉了也别躲
      detail: 按时应诉，进入执行后如实申报财产，把钱或房子转给亲友可能构成犯罪。法院衡量你还得起多少，会先扣除你和所扶养家人的必要生活费。
  keywords: [逾期, 负债, 以贷养贷, 上岸, 爆通讯录, 暴力催收, 停息挂账, 花呗借呗还不上, 卡债, 卡数, 欠钱会坐牢吗, 征信黑了, 老赖, 限高, 个人破产]
en:
  title: I can't keep up with my cards and loans
  intro: Being unable to pay is not itself a crime, so talk to your lenders instead of hiding or borrowing more. If the debt makes you feel you cannot go on living, call the 12356 crisis line first.
  steps:
    - command: List every debt
      detail: Use your loan apps and credit report to write down each balance, annualised rate and due date. However large the shortfall, never borrow on false papers, which can be a crime.
    - command: Work out what you can pay each month
      detail: Set aside money for food, housing and medical care first. Agree to no plan that costs more than what is left.
    - command: Call each lender's official line
      detail: With proof of job loss, illness or income, ask for a card repayment plan (个性化分期) of up to 5 years or more time on an online loan, and get any deal in writing. They may refuse, in which case try again later rather than paying an agent.
    - command: Complain about abusive collectors
      detail: Keep answering ordinary calls, because changing your number to dodge a card debt can be prosecuted as fraud. Record insults or harassment of your contacts and complain to the lender, then to 12378 if a bank does nothing; call 110 if your safety is threatened.
    - command: Do not hide from a court case
      detail: Respond on time and declare your assets honestly at enforcement, as moving money or property to friends or family can be a crime. In judging what you can pay, the court allows for the essential living costs of you and your dependants.
  keywords: [in debt, drowning in debt, missed payment, overdue, arrears, default, maxed out, credit card debt, payday loan, debt collectors, debt relief, bankruptcy, bad credit, blacklisted]
