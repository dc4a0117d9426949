order: 81
theme: money
icon: card-outline
isSensitive: true
itemIds: [negotiate-debt-repayment, compare-annualized-loan-rates, check-credit-report, cut-housing-food-costs, refuse-falsified-loan-applications, disclose-assets-in-enforcement, correct-defaulter-listing, legal-fresh-start-procedures, mental-health-helplines]
zh-Hans:
  title: 信用卡、网贷还不上了
  intro: 单是还不起钱，不会让你坐牢；躲起来、转移财产或造假再借，却可能惹上刑事责任。从今天起停止借新还旧，主动找放款方谈。被债压得不想活时，先拨心理援助热线 12356，钱的事可以往后放。
  steps:
    - command: 把欠款列成一张表
      detail: 对照各个 App 和信用报告，写下每笔的余额、年化利率和还款日。
    - command: 算出每月还得起多少
      detail: 先留出吃饭、住房和看病的钱。剩下的数就是协商的上限，超过它的方案不要答应。
    - command: 自己打官方客服协商
      detail: 带着失业、生病或收入的证明，申请信用卡个性化分期（最长 5 年）或网贷延期，谈成后要书面协议。对方可以不同意，那就过些天再谈，别花钱请中介。
    - command: 催收越界就投诉
      detail: 正常的来电要接。遇到辱骂、骚扰亲友，录音后向放款方投诉，银行不管就打 12378；受到人身威胁打 110。
    - command: 被起诉了也别躲
      detail: 按时应诉，进入执行后如实申报财产，不要把钱或房子转给亲友。法院会给你和靠你生活的家人留下必要的生活费。
  keywords: [逾期, 负债, 以贷养贷, 上岸, 爆通讯录, 暴力催收, 停息挂账, 花呗借呗还不上, 卡债, 卡数, 欠钱会坐牢吗, 征信黑了, 老赖, 限高, 个人破产]
en:
  title: I can't keep up with my cards and loans
  intro: Being unable to pay will not by itself send you to prison, though hiding, moving assets or lying to borrow more could. Stop taking new loans to cover old ones, and approach your lenders yourself. If the debt makes you feel you cannot go on, call the 12356 crisis line first, as the money can wait.
  steps:
    - command: List every debt
      detail: Use your loan apps and credit report to write down each balance, annualised rate and due date.
    - command: Work out what you can pay each month
      detail: Set aside money for food, housing and medical care first. Agree to no plan that costs more than what is left.
    - command: Call each lender's official line
      detail: With proof of job loss, illness or income, ask for a card repayment plan (个性化分期) of up to 5 years or more time on an online loan, and get any deal in writing. They may refuse, in which case try again later rather than paying an agent.
    - command: Complain about abusive collectors
      detail: Keep answering ordinary calls, but record insults or harassment of your contacts and complain to the lender, then to 12378 if a bank does nothing. Call 110 if you are threatened.
    - command: Do not hide from a court case
      detail: Respond on time, declare your assets honestly at enforcement and transfer nothing to friends or family. The court leaves essential living costs for you and your dependants.
  keywords: [in debt, drowning in debt, missed payment, overdue, arrears, default, maxed out, credit card debt, payday loan, debt collectors, debt relief, bankruptcy, bad credit, blacklisted]
