order: 2
itemIds: [calculate-severance-pay, pay-in-lieu-of-notice, unlawful-dismissal-compensation]
zh-Hans:
  term: 经济补偿（N、N+1、2N）
  definition: 劳动合同因裁员等法定原因结束时，单位要按工龄付一笔钱，干一年给一个月的平均工资，俗称 N，高收入者有封顶。以不胜任等三种特定理由辞退你，又没提前 30 天书面通知的，多付一个月，就是 N+1；违法辞退则改付 2N。比如干满 3 年、月薪一直是 8000 元，三者依次为 24000 元、32000 元和 48000 元。因个人原因辞职，没有这笔钱。
  aliases: [经济补偿, N+1, 2N]
  keywords: [经济补偿金, 裁员赔偿, 辞退补偿, 赔偿金, 代通知金, 遣散费, 资遣费, 赔几个月, 大礼包]
en:
  term: Severance pay (N, N+1, 2N)
  definition: When a job ends through redundancy or another qualifying reason, the employer owes severance (经济补偿) of one month's average pay per year of service, known as N and capped for high earners. N+1 adds a month if you are dismissed on one of three specific grounds, such as poor performance, without 30 days' written notice, while 2N replaces it if the dismissal is unlawful. After 3 years on a steady ¥8,000 a month, the three come to ¥24,000, ¥32,000 and ¥48,000. Resigning for personal reasons earns none of them.
  aliases: [severance, N+1, 2N]
  keywords: [redundancy pay, layoff package, termination pay, notice pay, exit package, payout, fired compensation]
