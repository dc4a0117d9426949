order: 50
theme: health
icon: body-outline
itemIds: [knee-exercise-before-surgery, reduce-lifting-back-strain, weekly-strength-training, maintain-healthy-weight, ibuprofen-bleeding-risk, medium-firm-mattress, skip-glucosamine-for-knees]
links:
  - url: https://norfolkandwaveneycommunityhealth.nhs.uk/msk/refer-yourself/systmconnect/got-back-pain/
    label: { zh-Hans: 英国 NHS：需要急诊的腰痛症状（英文）, en: 'NHS: back pain symptoms that need emergency care' }
zh-Hans:
  title: 总是腰疼、膝盖疼
  intro: 对付反复的腰痛和随年龄出现的膝痛，最值得花力气的是锻炼。开练之前，先排除需要医生处理的情况。
  steps:
    - command: 腰痛伴这些变化，立即急诊
      detail: 新出现排尿困难、大小便失禁、会阴发麻、两腿都痛或腿很快没了力气，可能是神经受压，不能等。跌倒后腰背痛的人不要搬动，打 120。
    - command: 膝盖疼得反常，先看骨科
      detail: 卡住伸不直、突然红肿发热、受伤后很快肿起，或是年轻人运动时伤到的，都要尽快就诊，别当成老毛病。
    - command: 到康复科学一套动作
      detail: 膝痛主要练大腿和臀部，每周几次。腰正疼时怎么活动听医生的，缓解后靠步行和力量练习防复发。
    - command: 给腰和膝盖减负
      detail: 重东西分几趟拿，或者用推车。体重超标的，边练边减。
    - command: 止痛药别当日常药吃
      detail: 布洛芬一类的用量和天数以说明书为限。满 60 岁、已怀孕、得过胃溃疡或胃出血、有肾病，或在用抗凝药、激素、降压药的，先问医生。
    - command: 花大钱之前缓一缓
      detail: 退化引起的膝痛，做关节镜很少能长久见效，先认真练一段再谈。要换床垫就去试躺中等偏硬的，不必挑最硬最贵的。
  keywords: [腰酸背痛, 腰肌劳损, 闪到腰, 腰突, 下背痛, 久坐腰痛, 上下楼膝盖痛, 退化性关节炎, 半月板, 骨刺, 老寒腿, 葡萄糖胺, 睡什么床垫, 氨糖, 护腰带]
en:
  title: My back or knees keep hurting
  intro: For recurring back pain and the knee pain that comes with age, exercise is where your effort pays best. Before you start, rule out anything that needs a doctor.
  steps:
    - command: Know when back pain is an emergency
      detail: Go to hospital at once for new trouble passing urine, loss of bladder or bowel control, numbness between the legs, pain down both legs or rapidly weakening legs, as nerves may be compressed. If someone's back hurts after a fall, call 120 and do not move them.
    - command: Have unusual knee pain examined
      detail: A knee that locks, suddenly turns hot and red or swells quickly after an injury is not the usual wear, and nor is a young person's sports injury. Go to an orthopaedic clinic (骨科) promptly.
    - command: Learn a routine at a rehabilitation clinic
      detail: The clinic (康复科) can teach thigh and hip exercises for knees, to do several times a week. Follow a doctor's advice during a bout of back pain, then use walking and strength work to prevent the next.
    - command: Lighten the load
      detail: Split heavy things over several trips or use a trolley. If you are overweight, work on that alongside the exercises.
    - command: Do not make painkillers a daily habit
      detail: With ibuprofen and similar drugs, stay within the dose and days on the leaflet. Ask a doctor first if you are 60 or over, are pregnant, have had a stomach ulcer or bleed, have kidney disease, or take anticoagulants, steroids or blood pressure tablets.
    - command: Pause before spending heavily
      detail: Keyhole surgery rarely gives a worn knee lasting relief, so give exercise a proper trial first. If you need a mattress, lie on a medium-firm one before paying for the hardest or dearest.
  keywords: [backache, bad back, lower back pain, lumbago, slipped disc, put my back out, sore knees, knees hurt on stairs, osteoarthritis, joint pain, meniscus, arthroscopy, physio, physical therapy, glucosamine]
