order: 43
theme: health
icon: document-text-outline
itemIds: [keep-medical-record-copies, check-blood-pressure, check-blood-lipids, prediabetes-lifestyle-changes, hepatitis-b-monitoring, helicobacter-test-and-treat, investigate-blood-in-urine, symptomless-high-uric-acid, monitor-symptomless-gallstones, verify-chatbot-advice]
zh-Hans:
  title: 体检报告有几项不正常
  intro: 报告上的异常轻重不一，有的毫无感觉也得治，有的只需观察。别对着单个数字自己买药，把整份报告拿给医生看。
  steps:
    - command: 带着新旧报告去门诊
      detail: 往年的结果和正在吃的药一起带上。报告写明要尽快就诊或进一步检查的，先办那一项。
    - command: 把血压、血脂、血糖问清楚
      detail: 逐项问要不要重测、目标是多少、用不用吃药。血糖还在糖尿病前期的，从饮食和运动改起，半年后再验。
    - command: 阳性结果别搁着
      detail: 乙肝表面抗原阳性，到肝病科或感染科开始每 6 个月一次的随访。幽门螺杆菌阳性、尿里查出血，也各要医生接着处理。
    - command: 没发作过的，先问能否观察
      detail: 单纯尿酸高多数不必吃药，从没疼过的胆囊结石多数不必开刀，但都有例外，要请医生确认。有胆结石的人上腹绞痛不止、发烧或眼睛发黄，当天就医。
    - command: 别照着 AI 的解读自己治
      detail: 它讲得头头是道时也可能是错的。把疑问抄下来问医生，离开诊室前记好复查日期。
  keywords: [看不懂报告, 报告解读, 指标偏高, 体检异常, 健检红字, 化验单, 三高, 胆固醇高, 甘油三酯高, 空腹血糖高, 小三阳, 尿潜血, 胆结石, 报告上的箭头]
en:
  title: My check-up flagged several results
  intro: Some flagged results need treatment though you feel fine, and others only need watching. Show a doctor the whole report instead of buying medicine for any one number.
  steps:
    - command: Take old and new reports to a doctor
      detail: Bring your current medicines too. If the report calls for a prompt visit or a further test, deal with that first.
    - command: Settle blood pressure, lipids and sugar
      detail: For each, ask whether to retest, what the target is and whether you need medicine. Prediabetes starts with changes to food and exercise, and another test in six months.
    - command: Follow up every positive test
      detail: A positive hepatitis B surface antigen means checks every 6 months at a liver or infectious diseases clinic. H. pylori and blood in a urine sample also need a doctor's attention.
    - command: Ask whether silent findings can wait
      detail: High uric acid alone seldom needs tablets, and stones in the gallbladder that have never hurt seldom need surgery, but have the doctor check for exceptions. With gallstones, get care the same day for persistent upper belly pain, fever or yellow eyes.
    - command: Do not treat yourself on AI advice
      detail: A fluent explanation can still be wrong. Put your questions to the doctor, and leave with a date for the next test.
  keywords: [abnormal results, lab report, blood test results, out of range, borderline, what do my results mean, checkup report, high cholesterol, high LDL, triglycerides, fasting glucose, HBsAg positive, gallstones, arrows on my report]
