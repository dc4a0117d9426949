order: 47
theme: health
icon: speedometer-outline
itemIds: [check-blood-pressure, take-medicine-as-prescribed, track-follow-up-results, annual-kidney-tests, diabetes-eye-foot-checks, treat-low-blood-sugar, check-grapefruit-interactions, chronic-care-cross-province-billing, long-term-community-prescriptions]
zh-Hans:
  title: 查出了高血压或糖尿病
  intro: 这两种病伤身时往往不声不响，控制得好不好要看数字。先和医生定下目标，再把吃药、测量和复查变成习惯。
  steps:
    - command: 问清你的目标值
      detail: 请医生写下血压或血糖该控制到多少、多久复诊一次。开了药的，顺便问有什么要忌口，比如有些降压药不能配西柚。
    - command: 数字正常了，药也照吃
      detail: 那多半正是药的功劳。吃了难受或嫌贵，回去请医生换，不要自己减；出现严重过敏要立即就医。
    - command: 在家测，带着记录复诊
      detail: 日期、读数和当时的药量记在同一处。医生看到连续的变化，才好替你调药。
    - command: 把并发症检查排上
      detail: 两种病都要验尿、验血看肾脏；有糖尿病的，眼底、肾和脚一般每年各查一次。2 型一确诊就查；1 型成人的眼底和肾，从患病满 5 年查起。
    - command: 办慢病认定，就近续药
      detail: 向参保地医保部门问怎样申请门诊慢特病。病情稳住以后，可请社区医生评估开长期处方，上限是 12 周。
    - command: 有糖尿病，学会处理低血糖
      detail: 突然手抖、冒冷汗，清醒且咽得下就吃 15 克糖，15 分钟后再测，还低就再吃一次；在服阿卡波糖的要用葡萄糖。神志不清或咽不下的不能喂，打 120。
  keywords: [血压高怎么办, 血糖高怎么办, 刚确诊, 三高, 二型糖尿病, 糖友, 控糖, 降糖药, 二甲双胍, 胰岛素, 糖化血红蛋白, 要吃一辈子药吗, 血压计, 慢病卡]
en:
  title: I have high blood pressure or diabetes
  intro: Both conditions tend to do their damage silently, so judge your control by the readings. Agree a target with your doctor, then make a routine of medicine, measuring and follow-up visits.
  steps:
    - command: Find out your target
      detail: Ask the doctor to write down the reading to aim for and when to return. If you are given medicine, ask what to avoid, as some blood pressure tablets clash with grapefruit.
    - command: Keep taking it when readings improve
      detail: Good numbers usually mean that the medicine is working. If side effects or cost put you off, ask for a different one instead of cutting the dose, but get care at once for a severe allergic reaction.
    - command: Measure at home and bring the log
      detail: Keep dates, readings and doses in one place. A run of results is what lets the doctor adjust your treatment.
    - command: Book the checks for complications
      detail: Both conditions call for urine and blood tests of the kidneys; with diabetes, the retinas, kidneys and feet are usually checked yearly. With type 2, start at diagnosis; adults with type 1 start the eye and kidney checks after 5 years.
    - command: Register the condition and refill nearby
      detail: Ask your insurance office how to apply for chronic disease status (门诊慢特病). Once you are stable, ask a community doctor about a long-term prescription, which can cover as much as 12 weeks.
    - command: With diabetes, learn to treat low blood sugar
      detail: For sudden shaking or a cold sweat, take 15 g of sugar if awake and able to swallow, then retest in 15 minutes and repeat if still low; anyone on acarbose needs glucose. If the person is confused or cannot swallow, give nothing and call 120.
  keywords: [hypertension, high BP, newly diagnosed, diabetic, T2D, high blood sugar, glucose, HbA1c, A1C, metformin, insulin, pills for life, home monitor, chronic illness]
