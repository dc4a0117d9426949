order: 51
theme: health
icon: thermometer-outline
itemIds: [avoid-double-paracetamol, child-fever-medicine-safety, avoid-ibuprofen-in-pregnancy, ibuprofen-bleeding-risk, oral-rehydration-for-diarrhea, no-antibiotics-for-colds, skip-unneeded-iv-drips, drowsy-medicine-no-driving, no-alcohol-with-antibiotics, prevent-painkiller-overuse-headache, vitamin-c-cold-myth, start-at-community-clinic]
zh-Hans:
  title: 感冒、头疼或拉肚子了
  intro: 小病自己吃药，最容易错在几种一起吃，名字不同的药里常有同一种成分。哪里难受就只治哪里，能用一种就不用两种。喘不上气、神志不清或突然头痛欲裂不是小病，打 120。
  steps:
    - command: 把药盒翻过来比成分
      detail: 有两盒都写着对乙酰氨基酚，就只留一盒，照说明书的量吃。已经吃过量的，即使不难受也马上去急诊。
    - command: 这些人先问医生或药师
      detail: 孩子、孕妇、老人，以及有胃病、肾病或长期服药的人。怀孕 20 周起不能自己吃布洛芬；不满 3 个月的婴儿发烧，直接去医院。
    - command: 拉肚子先补水和盐
      detail: 到药店买口服补液盐，按标明的水量冲开，别用饮料代替。不要给 5 岁以下的孩子吃止泻药。
    - command: 感冒不用消炎药和吊针
      detail: 抗生素治不了普通感冒，能吃能喝的一般也不必输液。
    - command: 服药期间别喝酒，开车先看成分
      detail: 含氯苯那敏或苯海拉明的药，吃了就不能开车。医生开了头孢或甲硝唑的，停药后还要再忌酒 7 天。
    - command: 不见好就去医院
      detail: 感冒明显变重或拖过 10 天、止痛药越吃越勤，都该看医生。水喝不进、大便带血或整个人蔫了，立即去。
  keywords: [发烧, 喉咙痛, 嗓子疼, 流鼻涕, 鼻塞, 咳嗽, 伤风, 吃什么药, 退烧药, 感冒药混着吃, 腹泻, 肠胃炎, 吃坏肚子, 肚屙]
en:
  title: I have a cold, headache or upset stomach
  intro: The easiest mistake at home is to combine remedies, because different brands often share an ingredient. Treat only what bothers you, with as few products as you can. Struggling to breathe, confusion or a sudden, explosive headache is no minor illness, so call 120.
  steps:
    - command: Compare the ingredient lists
      detail: If two boxes list paracetamol (对乙酰氨基酚), use only one, at the dose on its leaflet. If you have already taken too much, go to the emergency department now, however well you feel.
    - command: Know who should ask first
      detail: Check with a doctor or pharmacist for children, older people and anyone who is pregnant, has stomach or kidney disease or takes regular medicine. Do not take ibuprofen on your own from 20 weeks of pregnancy, and take a feverish baby under 3 months straight to hospital.
    - command: For diarrhoea, replace water and salts
      detail: Buy oral rehydration salts (口服补液盐) and mix them with the stated amount of water; soft drinks are no substitute. Give no anti-diarrhoea medicine to a child under 5.
    - command: Skip antibiotics and drips for a cold
      detail: Antibiotics do nothing for a common cold, and someone who can eat and drink rarely needs a drip.
    - command: Avoid alcohol, and check before driving
      detail: Do not drive on anything containing chlorphenamine (氯苯那敏) or diphenhydramine (苯海拉明). If you are prescribed a cephalosporin or metronidazole, stay off alcohol for 7 days after the last dose too.
    - command: See a doctor if it is not clearing
      detail: Go if a cold gets clearly worse or passes 10 days, or you need painkillers more and more often. Go at once if you cannot keep fluids down, pass blood or become very listless.
  keywords: [fever, sore throat, runny nose, blocked nose, cough, what can I take, over the counter, acetaminophen, Tylenol, mixing cold medicines, diarrhea, stomach flu, tummy bug, gastroenteritis]
