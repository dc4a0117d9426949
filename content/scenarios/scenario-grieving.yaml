order: 127
theme: family
icon: rainy-outline
isSensitive: true
phoneNumbers: ['12356']
itemIds: [company-in-early-grief, mental-health-helplines, support-after-losing-spouse, tell-children-about-death, postpone-irreversible-decisions, help-after-traumatic-loss, recognize-prolonged-grief]
zh-Hans:
  title: 亲人走了，我缓不过来
  intro: 缓得慢不是你不够坚强，先顾好吃饭、睡觉和吃药。想找人说话或有轻生的念头，打 12356；怕自己真会去做，马上打 110 或 120。
  steps:
    - command: 请一个人定时来看看你
      detail: 把三餐、药和复诊托给他提醒，失去伴侣的头半年尤其需要。胸痛、喘不上气或半边身子无力时打 120，别当成伤心过度。
    - command: 对孩子说实话
      detail: 用他听得懂的话说明亲人已经去世，不用“出远门”来瞒。他想参加告别，就找个熟悉的大人陪着。
    - command: 难回头的决定往后放
      detail: 卖房、辞职、拿赔偿金投资，都可以过三个月再想。有期限的手续和该领的待遇，请亲友帮你按时办。
    - command: 亲人突遭不测，及早求助
      detail: 自杀、事故或凶案留下的创伤往往更难平复。不必等上几个月，现在就可以约心理门诊。
    - command: 日子过不下去，就看医生
      detail: 一直吃不下、睡不着、没法上班或带孩子，就挂精神科或临床心理科，不用等满多久。半年后仍思念不止、无法正常生活，可能是延长哀伤障碍，它有专门的疗法。
  keywords: [走不出来, 丧亲, 丧偶, 老伴走了, 失独, 失去孩子, 想妈妈, 想爸爸, 天天哭, 接受不了, 自责内疚, 亲人自杀, 哀伤辅导, 悲伤咨商, 怎么跟孩子说死亡]
en:
  title: I'm struggling after losing someone
  intro: Taking time is not weakness, so for now just eat, sleep and take your medicines. Call 12356 if you need to talk or have thoughts of suicide, and 110 or 120 at once if you fear you might act on them.
  steps:
    - command: Ask one person to check on you regularly
      detail: Let them keep track of meals, medicines and appointments, above all in the first six months after losing a partner. Call 120 for chest pain, breathlessness or weakness on one side instead of putting it down to sorrow.
    - command: Be honest with children
      detail: Say in words they understand that the person has died, not that they have gone on a trip. If they want to attend the farewell, have a familiar adult stay beside them.
    - command: Put off decisions you cannot undo
      detail: Selling a home, resigning or investing a payout can wait three months. Ask someone to help you keep up with benefit claims and paperwork that has a deadline.
    - command: Seek help early after a violent death
      detail: A loss through suicide, an accident or a killing is often harder to recover from. You can book a mental health clinic (心理门诊) now instead of waiting for months.
    - command: See a doctor if daily life has stopped
      detail: If you remain unable to eat, sleep, work or care for your children, go to psychiatry (精神科) or clinical psychology (临床心理科), however recent the loss. Intense longing that still stops you living normally after six months may be prolonged grief disorder, which has its own treatment.
  keywords: [bereavement, grieving, mourning, can't move on, can't stop crying, miss my mum, miss my dad, lost my husband, lost my wife, widowed, lost a child, feel guilty, suicide loss, grief counselling, explaining death to a child]
