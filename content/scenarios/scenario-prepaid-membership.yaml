order: 76
theme: money
icon: ticket-outline
itemIds: [pay-gym-per-visit, wait-before-big-purchases, read-before-signing, prepaid-card-refund-rights, legal-claim-deadlines]
zh-Hans:
  title: 店里劝我办卡，怕它跑路
  intro: 先按次付，真要办卡就少充，并拿到写明退款办法的合同。听说要关店，马上给余额截图、用文字要求退款，被拒就投诉。
  keywords: [健身房跑路, 理发店充值, 美容院退卡, 培训机构倒闭, 私教课退费, 预付卡, 储值卡, 会员卡, 年卡划算吗, 卡里还有钱, 店关门了, 充值送, 预缴消费, 店铺执笠]
en:
  title: I'm asked to prepay and fear they'll close
  intro: Pay per visit, or prepay a small sum under a contract that covers refunds. If you hear the business is closing, screenshot your balance now, ask for it back in writing and complain if refused.
  keywords: [gym membership, gym closed down, salon package, prepaid card, stored value, top-up offer, annual pass, personal training refund, tutoring centre shut, went bust, out of business, unused credit, cancel membership, hard sell]
