order: 91
theme: work
icon: bicycle-outline
itemIds: [flexible-worker-social-insurance, keep-resident-health-insurance, gig-worker-injury-cover, self-paid-pension-contributions, build-emergency-fund, remote-foreign-income-tax, identify-wage-debtor]
zh-Hans:
  title: 靠接单或自由职业过日子
  intro: 没有单位，医保和养老都得自己缴，先保住医保。跑外卖、开网约车的，今天就在接单 App 里查有没有职业伤害保障。
  keywords: [灵活就业, 自己交社保, 没有单位, 外卖骑手, 跑滴滴, 货车司机, 打零工, 摆摊, 接私活, 自媒体, 远程工作, 数字游民, 接案, 自雇]
en:
  title: I live on gigs or freelance work
  intro: With no employer, you pay for your own health cover and pension, and health cover comes first. If you ride or drive for a platform, check its app today for occupational injury cover (职业伤害保障).
  keywords: [self-employed, freelancer, independent contractor, gig economy, delivery rider, courier, Didi driver, rideshare, odd jobs, side hustle, remote work tax, digital nomad, pay my own social insurance, irregular income]
