order: 7
theme: health
icon: chatbubbles-outline
emergencyGroup: illness
isSensitive: true
phoneNumbers: ['12356', '120', '110']
relatedIds: [scenario-swallowed-poison, scenario-severe-bleeding, scenario-cardiac-arrest]
itemIds: [share-suicidal-thoughts, crisis-line-remove-means, ask-directly-about-suicide]
zh-Hans:
  title: 我或身边的人有轻生的念头
  shortTitle: 有轻生的念头
  intro: 这么难受，你不必一个人扛。最强烈的冲动往往会退下去，先找人一起过完这几个小时。
  steps:
    - command: 已受伤或吞了药：打 120
      detail: 看着没事也要打。人在危险的地方，或快控制不住了，打 110。
    - command: 现在就告诉一个人
      detail: 当面说、打电话、发消息都行。一句就够：“我有轻生的念头，请来陪陪我。”
    - command: 拨打 12356
      detail: 这是全国心理援助热线，不用先想好怎么说。有的地方不是全天接听，没人接又等不了，就打 120 或 110。
    - command: 离危险的东西远一点
      detail: 把可能伤到自己的东西交给别人，去一个安全、有人的地方。
    - command: 担心别人：直接问，听他说
      detail: 可以问：“你是不是想到了自杀？”这样问不会让他更想去做。
    - command: 他说想过：陪他打 12356
      detail: 先别走开，把可能伤到他的东西收走。
    - command: 留下来，一起去看医生
      detail: 接下来几个小时待在一起，再去精神科或急诊。他已有准备或突然联系不上，马上打 110。
  warnings:
    - 不要独处，也不要留他一个人。
    - 不要责备、争辩或拿话激他。
    - 不要为了保密而不求助。
    - 不要因为平静了一些就不去就医。
  keywords: [不想活了, 想死, 自杀, 想自杀, 想不开, 活不下去, 活着没意思, 活着好累, 撑不下去了, 想结束生命, 想消失, 一了百了, 寻短见, 寻死, 厌世, 自残, 自伤, 想跳楼, 要跳楼, 割腕, 朋友说想死, 孩子说不想活, 留了遗书, 自杀热线, 心理危机, 危机干预, '12356', 是累赘, 永远睡]
en:
  title: I'm thinking of suicide, or someone I know is
  shortTitle: Thoughts of suicide
  intro: You do not have to bear this alone. The strongest urges often ease, so find someone to get through the next few hours with.
  steps:
    - command: Already hurt or taken something? Call 120
      detail: Call even if all seems well. If anyone is somewhere dangerous or close to acting, call 110.
    - command: Tell one person now
      detail: Speak, ring or send a message. "I'm having thoughts of suicide, please come and be with me" is enough.
    - command: Call 12356
      detail: This is the national support line (心理援助热线), and you need not know what to say. Hours vary by area, so if nobody answers and it cannot wait, call 120 or 110.
    - command: Move away from anything dangerous
      detail: Hand over whatever you could hurt yourself with. Go somewhere safe where there are other people.
    - command: Worried about someone? Ask, then listen
      detail: You can say, "Are you thinking about suicide?" Asking does not make those thoughts stronger.
    - command: If they say yes, call 12356 together
      detail: Stay with them, and remove anything they could hurt themselves with.
    - command: Stay together and get to a doctor
      detail: Spend the next few hours together and go to a psychiatrist or emergency department. If they have prepared to act or cannot be reached, call 110.
  warnings:
    - Do not stay alone, or leave them alone.
    - Do not blame, argue or dare them.
    - Do not let a promise of secrecy stop you getting help.
    - Do not skip the doctor because things feel calmer.
  keywords: [suicidal, want to die, kill myself, kill himself, kill herself, end my life, end it all, don't want to live, don't want to be here, no reason to live, can't go on, better off dead, wish I was dead, want to disappear, self-harm, cutting myself, friend wants to die, suicide note, threatening to jump, suicide hotline, crisis line, unalive, '12356']
