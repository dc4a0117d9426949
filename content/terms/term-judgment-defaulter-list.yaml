order: 33
isSensitive: true
itemIds: [correct-defaulter-listing, disclose-assets-in-enforcement, legal-fresh-start-procedures]
zh-Hans:
  term: 失信名单与限制消费
  definition: 这是法院对不履行判决的人采取的两种不同措施。限制消费俗称“限高”，禁止坐飞机、乘 G 字头列车、买房、旅游等开销；失信名单则针对有钱不还、隐瞒财产、妨碍执行等行为。比如一个人如实申报了财产，确实还不起，他可能被限高，却不应只因为没钱就被列为失信。两者的解除条件不一样，要先向执行法院问清自己是哪一种。
  aliases: [失信名单, 限制消费, 限高]
  keywords: [老赖, 失信被执行人, 限高令, 限制高消费, 法院黑名单, 买不了机票, 坐不了高铁, 限消令]
en:
  term: Judgment defaulter list and spending restrictions
  definition: Courts use these two separate measures against people who have not complied with a judgment. A spending restriction (限制消费) bars flights, G-series trains, buying property, holidays and similar outlays, while the defaulter list (失信名单) is for conduct such as refusing to pay when able, hiding assets or obstructing enforcement. Someone who declares everything honestly and simply cannot pay, for example, may be restricted but should not be listed for that alone. They are lifted in different ways, so ask the enforcing court which applies to you.
  aliases: [defaulter list, spending restriction]
  keywords: [laolai, court blacklist, social credit, dishonest debtor, can't buy train tickets, flight ban, unpaid judgement, spending restrictions]
