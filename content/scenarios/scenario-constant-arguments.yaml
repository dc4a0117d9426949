order: 113
theme: family
icon: chatbubbles-outline
isSensitive: true
itemIds: [cool-down-when-angry, argue-without-insults, agree-housework-split, try-couples-therapy, judge-relationship-by-experience]
zh-Hans:
  title: 我们总是吵架、冷战
  intro: 先停下来，等两个人都平静了再谈。如果对方打你、恐吓你或经常羞辱你，那是家暴，下面的办法不适用，请先脱身再打 110。
  steps:
    - command: 叫暂停，约好几点再谈
      detail: 留下一个时间，对方就知道你不是在冷落人。然后换个房间慢慢呼吸，这会儿别发消息，也别开车。
    - command: 只提一个具体的请求
      detail: 把“你从来不管我”换成“晚回家时给我发条消息”。不挖苦，不翻旧账，说完也听对方讲完。
    - command: 给老问题定个办法
      detail: 总为家务或带孩子吵的，挑个不累的时候把活列全，各自认领。试上一阵，不合适再改。
    - command: 自己解不开，一起找治疗师
      detail: 可以向医院心理科打听伴侣治疗。前提是两人都自愿，而且谁也不怕说了实话遭报复。
    - command: 回头看看自己过得怎样
      detail: 努力过一段时间后，想想你是否还感到被珍惜，是否相信对方愿意走下去。这比谁吵赢了更值得在意。
  keywords: [夫妻吵架, 情侣吵架, 和老公吵架, 和老婆吵架, 男朋友不理我, 女朋友生气, 天天吵, 冷暴力, 没法沟通, 感情变淡, 闹分手, 怎么和好, 婚姻咨询, 伴侣咨商, 嗌交]
en:
  title: We keep fighting or not speaking
  intro: Break off, and talk again when you are both calm. If your partner hits, threatens or regularly humiliates you, that is abuse and these steps do not apply, so get somewhere safe and call 110.
  steps:
    - command: Call a pause and say when you will talk
      detail: Naming a time shows that you are not shutting them out. Go to another room and breathe slowly, without texting or driving.
    - command: Make one specific request
      detail: Swap “you never think of me” for “send me a message when you'll be late”. Leave out sarcasm and old grievances, then hear their side to the end.
    - command: Make a plan for the row that keeps returning
      detail: If it is about chores or childcare, list every job when neither of you is tired and share them out. Try it for a while and change what does not work.
    - command: See a therapist together if you stay stuck
      detail: Ask a hospital psychology department (心理科) about couples therapy. Go only if you both want to and neither fears being punished for speaking honestly.
    - command: Take stock of how you are doing
      detail: After giving it some time, consider whether you still feel valued and believe your partner wants to stay. That tells you more than who won the last argument.
  keywords: [arguing all the time, fight with husband, fight with wife, boyfriend ignores me, girlfriend is angry, silent treatment, stonewalling, bickering, can't communicate, marriage problems, relationship trouble, should we break up, how to make up, marriage counselling, couples counseling]
