order: 44
theme: health
icon: help-circle-outline
phoneNumbers: ['120']
itemIds: [recognize-stroke-signs, chest-pain-call-ambulance, thunderclap-headache-emergency, sudden-vision-loss-emergency, acute-glaucoma-warning, black-stool-emergency, swollen-leg-clot-warning, investigate-blood-in-urine, atrial-fibrillation-stroke-prevention, persistent-cough-tb-test, limit-heartburn-self-treatment, erectile-problems-heart-check, verify-chatbot-advice]
zh-Hans:
  title: 身体不对劲，要去医院吗
  intro: 来得突然、很剧烈或正在变重的不适，不要在家观察。下面从最急的排起，但列不全，没对上而你仍不放心，也要看医生。
  steps:
    - command: 这些情况，现在打 120
      detail: 突然脸歪、一侧没劲、说话含糊或站不稳；胸口剧痛、闷痛不退或伴冷汗；喘不上气；头突然痛得像炸开；一只眼忽然看不见；吐血或昏倒。自己缓过来了也要打。
    - command: 眼睛胀痛、黑便，去急诊
      detail: 一只眼突然发红、胀痛，立刻去量眼压，不必等到头痛想吐或看灯有彩圈。大便又黑又黏或直接拉出血来，不要拖过今天，同时头晕、出冷汗就打 120。
    - command: 一条腿肿痛，尽快就医
      detail: 争取 24 小时内做上超声，排除血栓。一出现胸痛、气短、心慌、头晕或咳血，就打 120。
    - command: 不疼的信号，也尽快挂号
      detail: 尿里见过血，哪怕只有一次，也要查泌尿系统；脉搏不齐要做心电图。勃起一再困难的，去查心血管。
    - command: 老不好的小毛病，别再自己治
      detail: 咳了 2 周或痰里带血，去排查结核。烧心吃了 7 天奥美拉唑还不好，或者吞咽费劲、明显消瘦，要请医生找原因。
  keywords: [不舒服, 要不要看医生, 需要挂急诊吗, 症状自查, 是不是大病, 身体信号, 前兆, 血尿, 大便发黑, 小腿肿, 心慌, 心律不齐, 久咳不愈, 反酸]
en:
  title: Should I see a doctor about this?
  intro: Do not wait at home with anything sudden, severe or getting worse. This list starts with the most urgent signs but is not complete, so see a doctor if you are worried even when nothing matches.
  steps:
    - command: Call 120 now for any of these
      detail: Sudden face droop, one-sided weakness, slurred speech or loss of balance; chest pain or tightness that is severe, persists or comes with a cold sweat; struggling to breathe; an explosive headache; sudden blindness in one eye; vomiting blood or collapsing. Call even if it passes.
    - command: "Painful eye or black stool: emergency care"
      detail: An eye that suddenly turns red and painful needs its pressure measured at once, with or without headache, nausea or haloes round lights. Tarry stool or passing blood must be seen today; call 120 if you are also dizzy or clammy.
    - command: "One swollen, sore leg: get seen promptly"
      detail: Aim for an ultrasound within 24 hours to rule out a clot. Call 120 if you get chest pain, breathlessness, palpitations or dizziness, or cough up blood.
    - command: Book promptly for painless signs too
      detail: Blood in the urine, even once, needs urinary tests, and an uneven pulse needs an ECG. Repeated erection trouble calls for a cardiovascular check.
    - command: Stop self-treating what will not clear
      detail: Get tested for tuberculosis after 2 weeks of coughing or any blood in your phlegm. See a doctor for heartburn that outlasts 7 days of omeprazole, difficulty swallowing or marked weight loss.
  keywords: [feeling unwell, something feels wrong, symptom checker, red flags, warning signs, when to worry, do I need A&E, should I go to the ER, peeing blood, black poo, swollen calf, palpitations, "cough won't go away", acid reflux]
