order: 69
theme: money
icon: alert-circle-outline
phoneNumbers: ['110', '96110']
itemIds: [report-fraud-stop-payment, dispute-card-fraud, review-logged-in-devices, get-police-report-receipt, online-shopping-fraud-steps, check-credit-report, recognize-common-scams]
zh-Hans:
  title: 我刚被骗了钱
  intro: 马上打 110 或 96110，要求紧急止付。钱一旦被转走就很难追回，别把时间花在自责或找对方理论上。
  steps:
    - command: 报警止付
      detail: 对着转账记录，报出对方的账号、你转了多少、几点转的。金额小也照样报。
    - command: 一分钱也别再转
      detail: 对方说再交一笔就能解冻、提现或退款，仍是同一场骗局。自称警察、让你汇到“安全账户”的也一样。
    - command: 挂失卡片，更换密码
      detail: 给过验证码、共享过屏幕或装过对方的软件，就请银行冻结卡片。换一台设备，删掉不是你设的邮件转发，改密码，再让其他设备全部下线。
    - command: 带着记录去派出所
      detail: 对话、对方账号和付款页面都截图，原始内容别删。做完笔录要受案回执，以后凭它查进展。
    - command: 向平台投诉，再查征信
      detail: 在购物平台里付的款，同时请平台介入退款。身份证信息或人脸给出去过的，查一次信用报告，看有没有多出贷款。
  keywords: [被骗了怎么办, 被诈骗, 电信诈骗, 电诈, 钱能追回吗, 转账给骗子, 刷单被骗, 杀猪盘, 提不了现, 验证码给了别人, 盗刷, 上当了, 诈骗集团, 付款后被拉黑, 点了链接, 钱没了]
en:
  title: I've just been scammed
  intro: Call 110 or 96110 now and ask for an emergency payment stop (紧急止付). Money is hard to recover once it has been moved on, so lose no time blaming yourself or confronting the scammer.
  steps:
    - command: Ask the police to stop the payment
      detail: With the transfer record open, give the receiving account, the amount and the time. Report it even if the sum is small.
    - command: Send nothing more
      detail: One more fee to unfreeze, withdraw or refund your money is part of the same scam. So is an “officer” with a “safe account”.
    - command: Block cards and change passwords
      detail: If you gave out a code, shared your screen or installed their app, have the bank freeze your cards. From another device, delete any mail forwarding you did not set up, change your passwords and sign out everywhere else.
    - command: Take your records to a police station
      detail: Screenshot the chats, their account and the payment pages, and keep the originals. After giving your statement, ask for the case receipt (受案回执) so that you can follow it up.
    - command: Tell the platform and check your credit
      detail: If you paid through a shopping platform, ask it for a refund as well. If you gave away ID details or a face scan, check your credit report for loans you did not take.
  keywords: [got scammed, conned, defrauded, sent money to a scammer, get my money back, reverse a transfer, wire fraud, romance scam, pig butchering, task scam, can't withdraw, phished, unauthorised charge, gave them my code, blocked after paying, clicked a link]
