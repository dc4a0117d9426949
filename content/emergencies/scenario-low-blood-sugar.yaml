order: 9
theme: health
icon: cube-outline
emergencyGroup: illness
phoneNumbers: ['120']
relatedIds: [scenario-stroke, scenario-chest-pain, scenario-seizure, scenario-cardiac-arrest]
itemIds: [treat-low-blood-sugar]
zh-Hans:
  title: 糖尿病人突然发抖、冒冷汗
  shortTitle: 手抖、心慌、出虚汗
  intro: 先按低血糖处理，不用等测出数字。能不能喂糖，看他是否清醒、咽得下。
  steps:
    - command: 叫不醒或咽不下：打 120
      detail: 什么都别喂，呼吸正常就让他侧躺。家里备有胰高血糖素，就照说明用。
    - command: 清醒能咽：给 15 克糖
      detail: 葡萄糖片最好。一小杯果汁或含糖汽水、3 茶匙白糖也行。
    - command: 在吃阿卡波糖：用葡萄糖
      detail: 这种药会让白糖起效变慢。手边没有葡萄糖就打 120，同时先给蜂蜜或别的糖。
    - command: 15 分钟后测血糖
      detail: 不到 3.9 mmol/L，或没法测但仍难受，就再给 15 克。缓过来后吃点饼干、面包。
    - command: 半小时不见好：打 120
      detail: 越来越糊涂，或出现抽搐、嘴歪、胸痛，随时就打。
    - command: 叫不醒、没正常呼吸：心肺复苏
      detail: 把他翻成仰躺，双手叠在胸口正中用力压，每秒 2 下，直到急救人员接手。
  warnings:
    - 不要往昏睡或咽不下的人嘴里灌糖水、塞糖。
    - 不要在这时打胰岛素或吃降糖药。
    - 不要用无糖饮料，它升不了血糖。
  keywords: [低血糖, 血糖低, 血糖太低, 血糖过低, 低血糖昏迷, 低血糖晕倒, 糖尿病人晕倒, 糖尿病昏迷, 胰岛素打多了, 降糖药吃多了, 打了胰岛素没吃饭, 饿得发抖, 饿晕了, 心慌手抖, 手抖出冷汗, 冒虚汗, 胰高血糖素, 升糖素, 糖尿病叫不醒, 糖尿病迷糊, 饿得手抖, 没吃饭心慌]
en:
  title: Someone with diabetes is suddenly shaky and sweating
  shortTitle: Diabetic, shaky and sweating
  intro: Treat it as low blood sugar without waiting for a reading. Give sugar only if they are awake and can swallow.
  steps:
    - command: Won't wake or can't swallow? Call 120
      detail: Give nothing by mouth, and roll them on their side if breathing is normal. If they have a glucagon kit, follow its instructions.
    - command: Awake and swallowing? Give 15 g of sugar
      detail: Glucose tablets are best. A small glass of juice or sugary fizzy drink, or 3 teaspoons of sugar, will do.
    - command: On acarbose (阿卡波糖)? Use pure glucose
      detail: This medicine makes table sugar slow to work. With no glucose to hand, call 120 and give honey or other sugar meanwhile.
    - command: Test their blood sugar after 15 minutes
      detail: Give another 15 g if it is below 3.9 mmol/L, or if you cannot test and they still feel ill. Once better, they should eat some bread or biscuits.
    - command: No better in half an hour? Call 120
      detail: Call straight away for growing confusion, a seizure, a drooping face or chest pain.
    - command: Unresponsive, not breathing normally? CPR
      detail: Turn them face up and push hard on the centre of the chest with both hands, twice a second, until help takes over.
  warnings:
    - Do not put food or drink in the mouth of someone who is barely conscious or cannot swallow.
    - Do not give insulin or diabetes tablets now.
    - Do not use diet drinks, which cannot raise blood sugar.
  keywords: [low blood sugar, hypoglycaemia, hypoglycemia, hypo, low glucose, blood sugar dropped, sugar crash, diabetic emergency, diabetic coma, diabetic passed out, diabetic confused, insulin shock, too much insulin, insulin without eating, shaky and sweaty, trembling with hunger, glucagon, diabetic acting drunk, diabetic shaking, double insulin, diabetic sweaty, diabetic drowsy, glucose meter low]
