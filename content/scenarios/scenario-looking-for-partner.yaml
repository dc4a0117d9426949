order: 111
theme: family
icon: heart-outline
itemIds: [meet-more-potential-partners, read-interest-from-actions, respect-romantic-rejection, build-closeness-with-questions, sexual-consent-law, judge-relationship-by-experience, think-before-large-gifts, plan-long-distance-reunion]
zh-Hans:
  title: 我想认真谈一场恋爱
  intro: 合不合得来要见了才知道，所以少列条件，多约在公共场所见面。对方也主动，就慢慢往深里聊；对方说不，到了哪一步都要停。
  keywords: [脱单, 找对象, 相亲, 母胎单身, 找女朋友, 找男朋友, 怎么追人, 表白被拒, 暧昧, 他喜欢我吗, 约会聊什么, 交友软件, 网恋, 异地恋, 拍拖]
en:
  title: I'm looking for a serious relationship
  intro: You only learn whether you get on by meeting, so shorten your wish list and have more dates in public places. Open up gradually with someone who also makes an effort, and stop at a no, at any stage.
  keywords: [dating advice, still single, find a girlfriend, find a boyfriend, find love, blind date, matchmaking, dating apps, crush, does she like me, does he like me, mixed signals, got rejected, first date, long distance]
