order: 51
theme: health
icon: thermometer-outline
itemIds: [avoid-double-paracetamol, child-fever-medicine-safety, avoid-ibuprofen-in-pregnancy, ibuprofen-bleeding-risk, oral-rehydration-for-diarrhea, no-antibiotics-for-colds, skip-unneeded-iv-drips, drowsy-medicine-no-driving, no-alcohol-with-antibiotics, prevent-painkiller-overuse-headache, vitamin-c-cold-myth, start-at-community-clinic]
zh-Hans:
  title: 感冒、头疼或拉肚子了
  intro: 名字不同的药常含同一种成分，能吃一种就别吃两种。喘不上气、神志不清、抽搐或突然头痛欲裂不是小病，打 120。
  steps:
    - command: 把药盒翻过来比成分
      detail: 含对乙酰氨基酚（扑热息痛）的药只留一种，照说明书的量吃，药名带“氨酚”的和感冒灵里都有它。已经吃过量的，即使不难受也马上去急诊。
    - command: 这些人先问医生或药师
      detail: 孩子、孕妇、老人，以及有胃病、肾病或长期服药的人都要先问，孕 20 周起尤其不能自己吃布洛芬。孩子退烧不用阿司匹林、安乃近和尼美舒利；不满 3 个月的婴儿发烧，直接去医院。
    - command: 拉肚子先补水和盐
      detail: 到药店买口服补液盐，按标明的水量冲开，别用饮料代替。不要给 5 岁以下的孩子吃止泻药。
    - command: 感冒不用消炎药和吊针
      detail: 抗生素治不了普通感冒，能吃能喝的一般也不必输液。
    - command: 服药期间别喝酒，开车先看成分
      detail: 含氯苯那敏或苯海拉明的药，吃了就不能开车。用头孢或甲硝唑的，忌酒到停药后 7 天，藿香正气水等含酒精的药也算。
    - command: 不见好就去医院
      detail: 感冒明显变重或拖过 10 天、止痛药越吃越勤，都该看医生。水喝不进、明显脱水、肚子剧痛、大便带血或整个人蔫了，立即去。
  keywords: [发烧, 喉咙痛, 嗓子疼, 流鼻涕, 鼻塞, 咳嗽, 伤风, 吃什么药, 退烧药, 感冒药混着吃, 腹泻, 肠胃炎, 吃坏肚子, 肚屙]
en:
  title: I have a cold, headache or upset stomach
  intro: Different brands often share an ingredient, so use as few medicines as you can. Call 120 for difficulty breathing, confusion, a seizure or a sudden, explosive headache.
  steps:
    - command: Compare the ingredient lists
      detail: Use only one product containing paracetamol (对乙酰氨基酚), at the dose on its leaflet; it is in Ganmaoling (感冒灵) and anything with 氨酚 in its name. If you have already taken too much, go to the emergency department now, however well you feel.
    - command: Know who should ask first
      detail: Check with a doctor or pharmacist for children, older people and anyone who is pregnant, has stomach or kidney disease or takes regular medicine; from 20 weeks of pregnancy, never self-treat with ibuprofen. Give a feverish child no aspirin, metamizole (安乃近) or nimesulide (尼美舒利), and take one under 3 months straight to hospital.
    - command: For diarrhoea, replace water and salts
      detail: Buy oral rehydration salts (口服补液盐) and mix them with the stated amount of water; soft drinks are no substitute. Give no anti-diarrhoea medicine to a child under 5.
    - command: Skip antibiotics and drips for a cold
      detail: Antibiotics do nothing for a common cold, and someone who can eat and drink rarely needs a drip.
    - command: Avoid alcohol, and check before driving
      detail: Do not drive on anything containing chlorphenamine (氯苯那敏) or diphenhydramine (苯海拉明). On a cephalosporin or metronidazole, avoid alcohol until 7 days after the last dose, including that in remedies such as Huoxiang Zhengqi Shui (藿香正气水).
    - command: See a doctor if it is not clearing
      detail: Go if a cold gets clearly worse or passes 10 days, or you need painkillers more and more often. Go at once if you cannot keep fluids down, are clearly dehydrated, have severe belly pain, pass blood or become very listless.
  keywords: [fever, sore throat, runny nose, blocked nose, cough, what can I take, over the counter, acetaminophen, Tylenol, mixing cold medicines, diarrhea, stomach flu, tummy bug, gastroenteritis]
