order: 4
theme: health
icon: heart-outline
emergencyGroup: illness
phoneNumbers: ['120']
relatedIds: [scenario-cardiac-arrest, scenario-stroke, scenario-anaphylaxis]
itemIds: [chest-pain-call-ambulance, tearing-pain-call-ambulance, swollen-leg-clot-warning, cpr-and-aed]
zh-Hans:
  title: 胸口突然又闷又痛
  shortTitle: 胸口痛、冒冷汗
  intro: 可能是心梗，在家分辨不了。老人、女性和糖尿病人有时只觉得气短、难受。
  steps:
    - command: 马上打 120
      detail: 痛得厉害，或有冷汗、恶心、气短，一刻也别等。只是发闷、发紧也要打，别在家观察。
    - command: 就地坐下，不再走动
      detail: 找地方靠着，松开衣领。让别人去开门、接救护车；独自在家就先把门锁打开。
    - command: 说清几点开始、哪里痛
      detail: 下巴、手臂、后背或上腹痛也算。一条腿肿痛或咯血可能是肺栓塞，也要讲。
    - command: 像撕裂一样痛：特别说明
      detail: 猛然发作、往背和腰窜的剧痛，可能是主动脉夹层。这时别吃阿司匹林，它可能加重出血。
    - command: 吃药前先问接线员
      detail: 告诉对方手边有什么药、对什么过敏。阿司匹林和医生开给本人的硝酸甘油，用不用听接线员的。
    - command: 叫不醒、没正常呼吸：心肺复苏
      detail: 让他仰躺在地，双手叠在胸口正中，压下 5–6 厘米，每秒 2 下。叫人去找 AED（除颤器）。
  warnings:
    - 不要自己开车或走去医院。
    - 不要当成胃病忍着，或想睡一觉再说。
    - 不要吃别人的心脏药。
  keywords: [心梗, 心肌梗死, 心肌梗塞, 心脏病发作, 心脏病犯了, 心绞痛, 胸痛, 胸闷, 胸口疼, 心口疼, 心脏疼, 心口痛, 心口翳, 胸口发紧, 胸口像压了石头, 胸闷气短, 胸痛出冷汗, 突然喘不上气, 呼吸困难, 后背剧痛, 撕裂样疼痛, 主动脉夹层, 主动脉剥离, 肺栓塞, 硝酸甘油, 速效救心丸, 胸疼, 胸口勒, 支架又疼]
en:
  title: Sudden pain or tightness in the chest
  shortTitle: Chest pain, cold sweat
  intro: You cannot rule out a heart attack at home. Women, older people and those with diabetes may only feel breathless or unwell.
  steps:
    - command: Call 120 now
      detail: Severe pain, sweating, nausea or breathlessness cannot wait at all. Call for pressure or tightness too, rather than waiting to see.
    - command: Sit down and stay still
      detail: Lean against something and loosen the collar. Send someone to meet the ambulance, or unlock the door first if alone.
    - command: Say when it began and where it hurts
      detail: Pain in the jaw, arm, back or upper belly counts too. Mention a swollen leg or coughing blood, which may mean a clot in the lung.
    - command: A tearing pain? Say exactly that
      detail: Abrupt, severe pain moving down the back may be a torn aorta (主动脉夹层). Take no aspirin, which could worsen the bleeding.
    - command: Ask the dispatcher before taking medicine
      detail: Say what you have and mention any allergies. Let the dispatcher decide on aspirin or the person's own prescribed nitroglycerin (GTN).
    - command: Unresponsive, not breathing normally? CPR
      detail: Lay them face up on the floor and push the centre of the chest down 5–6 cm with both hands, twice a second. Send for an AED (defibrillator).
  warnings:
    - Do not drive yourself or walk to hospital.
    - Do not put it down to indigestion or try to sleep it off.
    - Do not take someone else's heart medicine.
  keywords: [heart attack, myocardial infarction, angina, chest pain, chest hurts, tight chest, chest pressure, crushing pain, heavy chest, heart pain, clutching chest, pain down left arm, pain spreading to jaw, short of breath, suddenly breathless, can't breathe, tearing pain, aortic dissection, pulmonary embolism, coughing up blood, nitroglycerin, GTN spray, band around chest, chest squeezing, sweaty with indigestion]
