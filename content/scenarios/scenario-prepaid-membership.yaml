order: 76
theme: money
icon: ticket-outline
itemIds: [pay-gym-per-visit, wait-before-big-purchases, read-before-signing, prepaid-card-refund-rights, legal-claim-deadlines]
zh-Hans:
  title: 店里劝我办卡，怕它跑路
  intro: 折扣再大，也得店一直开着、你一直去才拿得到。先按次付一阵子，真要办就少充，并且拿到写明退款办法的合同。已经听说要关店的，今天就给余额截图、用文字要求退款，被拒后向市场监管部门投诉。
  keywords: [健身房跑路, 理发店充值, 美容院退卡, 培训机构倒闭, 私教课退费, 预付卡, 储值卡, 会员卡, 年卡划算吗, 卡里还有钱, 店关门了, 充值送, 预缴消费, 店铺执笠]
en:
  title: A business wants me to pay up front
  intro: The discount is real only if the business stays open and you keep going. Pay per visit for a while, and if you do prepay, keep the sum small and get a contract that says how refunds work. If you hear it is closing, screenshot your balance today and ask for it back in writing, then complain to the market regulator (市场监管部门) if refused.
  keywords: [gym membership, gym closed down, salon package, prepaid card, stored value, top-up offer, annual pass, personal training refund, tutoring centre shut, went bust, out of business, unused credit, cancel membership, hard sell]
