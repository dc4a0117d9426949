order: 79
theme: money
icon: umbrella-outline
itemIds: [keep-resident-health-insurance, insure-only-major-losses, medical-insurance-guaranteed-renewal, term-life-for-earners, prefer-protection-only-insurance, name-insurance-beneficiaries, insurance-cooling-off-refund, avoid-policy-surrender-agents]
zh-Hans:
  title: 保险怎么买，买错怎么退
  intro: 先确认全家都有基本医保，再为存款扛不住的事投保，比如大病，或者养家的人不在了。刚签完就后悔的，马上翻到合同里的“犹豫期”，赶在期内退，保费基本都能拿回。过了这段时间再退往往要亏，自己找保险公司算清楚，别交给“全额退保”的中介。
  keywords: [买什么保险, 百万医疗险, 重疾险, 定期寿险, 分红险, 返还型, 储蓄险, 给孩子买保险, 退保, 保险冷静期, 被业务员忽悠, 保证续保, 危疾保险, 保单解约]
en:
  title: Choosing or cancelling insurance
  intro: Make sure the whole family has basic state health cover, then insure only what savings could not absorb, such as a grave illness or the death of an earner. If you regret a policy you have just signed, look up its cooling-off period (犹豫期) now, since cancelling within it returns nearly all your premium. Cancelling later usually means a loss, so get the figure from the insurer yourself and avoid agents who promise a full refund.
  keywords: [what insurance do I need, life insurance, term life, whole life, critical illness, private medical, endowment, surrender value, free look, cancel my policy, mis-sold, guaranteed renewal, insurance for kids, beneficiary]
