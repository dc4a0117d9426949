order: 8
theme: family
icon: body-outline
emergencyGroup: injury
phoneNumbers: ['120']
relatedIds: [scenario-cardiac-arrest, scenario-stroke, scenario-severe-bleeding, scenario-low-blood-sugar, scenario-chest-pain, scenario-seizure]
itemIds: [assess-fall-before-lifting, cpr-and-aed, recognize-stroke-signs, immobilize-suspected-fracture, delayed-head-injury-signs]
zh-Hans:
  title: 老人摔倒了，起不来
  shortTitle: 老人摔倒
  intro: 他可能中风了或摔断了骨头，硬拉起来可能伤得更重。
  steps:
    - command: 先别扶，蹲下叫他、看呼吸
      detail: 叫不醒就马上打 120，开免提。他在呕吐，就帮他把头转向一侧，擦净口鼻。
    - command: 叫不醒、没正常呼吸：心肺复苏
      detail: 让他仰躺，双手叠在胸口正中，压下 5–6 厘米，每秒 2 下。这时别顾虑骨折。
    - command: 醒着：问他是怎么摔的
      detail: 再让他笑一下、抬抬双手。记不起经过、头很痛、嘴歪、话不清或手脚没劲，就打 120。
    - command: 起不来或疼得厉害：打 120
      detail: 脖子、腰背或胯部疼，手脚变形，大小便失禁，都不能搬动。
    - command: 原地保暖，等救护车
      detail: 盖上毯子，伤肢保持原样。有出血就垫块布压住。
    - command: 都没事，他想起身再慢慢扶
      detail: 让他自己使劲，你只搭把手。先坐着歇一阵，一疼一晕就停下。
    - command: 撞到了头：去急诊查
      detail: 在吃抗凝药或阿司匹林的尤其不能等。之后几个月里变得嗜睡、走不稳要去急诊，一侧没劲、说不清话或突然糊涂就打 120。
  warnings:
    - 不要一把拉起或抱起他。
    - 不要揉伤处，或让他走两步试试。
    - 不要在等车时喂水、喂药。
    - 不要把疑似骨折的人塞进私家车。
  keywords: [老人跌倒, 老人摔了, 老人摔跤, 老人滑倒, 长者跌倒, 长辈跌倒, 奶奶摔倒, 爷爷摔倒, 我妈摔倒了, 我爸摔倒了, 摔了一跤, 摔倒站不起来, 摔了爬不起来, 浴室滑倒, 厕所摔倒, 摔下楼梯, 老人坠床, 摔到头, 磕到后脑勺, 摔断腿, 摔到胯骨, 髋部骨折, 扶不扶, 跌亲]
en:
  title: An older person has fallen and can't get up
  shortTitle: Older person has fallen
  intro: They may have had a stroke or broken a bone, and pulling them up can make it worse.
  steps:
    - command: Don't lift yet. Speak and check breathing
      detail: If they do not respond, call 120 on speakerphone. If they vomit, turn the head to one side and wipe the mouth and nose.
    - command: Unresponsive, not breathing normally? CPR
      detail: Lay them face up and push the centre of the chest down 5–6 cm with both hands, twice a second. This comes before any fracture.
    - command: Awake? Ask how they fell
      detail: Have them smile and lift both arms. Call 120 for no memory of the fall, a bad headache, a drooping face, slurring or weakness.
    - command: Can't get up, or in bad pain? Call 120
      detail: Do not move anyone with neck, back or hip pain, a misshapen limb, or loss of bladder or bowel control.
    - command: Keep them warm where they lie
      detail: Use a blanket and leave an injured limb as it is. Press a cloth on any bleeding.
    - command: All clear and keen to stand? Help slowly
      detail: Let them do the work while you steady them. Have them sit and rest first, and stop at any pain or dizziness.
    - command: Hit their head? Get it checked in hospital
      detail: This is most urgent if they take blood thinners or aspirin. For months afterwards, drowsiness or unsteadiness needs emergency care, and one-sided weakness, slurring or sudden confusion needs 120.
  warnings:
    - Do not haul them to their feet.
    - Do not rub the injury or have them try walking on it.
    - Do not give drinks or medicine while you wait.
    - Do not put someone with a suspected fracture into a car.
  keywords: [elderly fall, senior fell, had a fall, fell over, grandma fell, grandpa fell, mum fell, mom fell, dad fell, found on the floor, can't stand after fall, slipped in bathroom, slipped in shower, fell down stairs, fell out of bed, fell and hit head, broken hip, hip fracture, fall on blood thinners, elderly tripped, on the floor all night, fell off ladder]
