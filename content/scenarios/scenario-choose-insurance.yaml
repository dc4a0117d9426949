order: 79
theme: money
icon: umbrella-outline
itemIds: [keep-resident-health-insurance, insure-only-major-losses, medical-insurance-guaranteed-renewal, term-life-for-earners, prefer-protection-only-insurance, name-insurance-beneficiaries, insurance-cooling-off-refund, avoid-policy-surrender-agents]
zh-Hans:
  title: 保险怎么买，买错怎么退
  intro: 先交好全家的基本医保，再为存款扛不住的损失投保。刚签完就后悔的，马上查合同有没有“犹豫期”，期内退保几乎没有损失。
  keywords: [买什么保险, 百万医疗险, 重疾险, 定期寿险, 分红险, 返还型, 储蓄险, 给孩子买保险, 退保, 保险冷静期, 被业务员忽悠, 保证续保, 危疾保险, 保单解约]
en:
  title: Choosing or cancelling insurance
  intro: Get basic state health cover for the family, then insure only what savings could not absorb. If you regret a new policy, check now for a cooling-off period (犹豫期), when cancelling costs almost nothing.
  keywords: [what insurance do I need, life insurance, term life, whole life, critical illness, private medical, endowment, surrender value, free look, cancel my policy, mis-sold, guaranteed renewal, insurance for kids, beneficiary]
