order: 121
theme: family
icon: sad-outline
isSensitive: true
phoneNumbers: ['110', '12356']
itemIds: [report-school-bullying, teach-body-safety, teen-depression-screening, mental-health-helplines, support-child-coming-out, school-leave-of-absence]
zh-Hans:
  title: 孩子被欺负或不愿上学
  intro: 先别逼孩子回教室，让他知道你站在他这边。他要是说不想活，就陪着他并马上打 12356，眼下有危险则打 110 或 120。
  steps:
    - command: 听他说完，先相信
      detail: 找个没有旁人的时候问，别说“怎么就欺负你”。不愿上学也可能是因为抑郁，或因性取向被排挤，不论听到什么都不责骂。
    - command: 挨打、被抢或被侵犯就报警
      detail: 打 110 并带孩子就医，不要私下去找对方；被人造谣的也要报警。怀疑遭到性侵的，检查前先不洗澡，衣物保持原样。
    - command: 被欺凌，当天书面报告学校
      detail: 写清时间、地点和涉及的人，附上照片和截图，自己留一份。学校必须立即调查，你可以要求参与，并请它给出书面结论。
    - command: 情绪不对，带去看医生
      detail: 孩子一直低落，或自己说很难受，就挂精神科或临床心理科。他不想跟你讲的，可以自己打青少年服务台 12355。
    - command: 实在上不了，申请休学
      detail: 获批后学籍保留，一次最长 1 年。先向学校问明要什么证明、以后怎么复学。
  keywords: [校园霸凌, 校园欺凌, 校园暴力, 孩子被同学打, 被孤立, 被起外号, 老师不管, 厌学, 拒学, 不想上学, 不肯返学, 孩子抑郁, 孩子被猥亵, 孩子把自己关房间, 怎么办休学]
en:
  title: My child is bullied or won't go to school
  intro: Before pressing your child to go back, show that you are on their side. If they talk of wanting to die, stay with them and call 12356 now, or 110 or 120 if the danger is immediate.
  steps:
    - command: Listen to the end and believe them
      detail: Ask in private, and avoid “why do they only pick on you?” Refusing school can also come from depression or being shunned over their sexuality, so do not scold, whatever you hear.
    - command: Report assault, robbery or abuse to the police
      detail: Call 110 and get medical care, without confronting anyone yourself; report malicious rumours to the police too. If you suspect sexual abuse, hold off bathing and leave clothing as it is until the examination.
    - command: Report bullying to the school in writing that day
      detail: Give times, places and names, attach photos and screenshots, and keep a copy. The school must investigate straight away, and you can ask to take part and to have its findings in writing.
    - command: See a doctor about their mood
      detail: If they stay low or tell you they are suffering, book psychiatry (精神科) or clinical psychology (临床心理科). A child who would rather not talk to you can ring the youth helpline, 12355.
    - command: Apply for leave if school is too much
      detail: Approved leave of absence (休学) holds their place for up to 1 year at a time. Ask the school first what evidence it needs and how the return will work.
  keywords: [school bullying, picked on, hit by classmates, left out, name calling, cyberbullying, teacher does nothing, school refusal, hates school, skipping school, school anxiety, depressed teenager, child molested, won't leave bedroom, time off school]
