order: 70
theme: money
icon: call-outline
phoneNumbers: ['96110', '110']
itemIds: [recognize-common-scams, call-back-before-transferring, refuse-loan-face-scans, reject-guaranteed-high-returns, spot-fake-tax-notices, report-fraud-stop-payment]
zh-Hans:
  title: 电话或消息催我转账
  intro: 先挂断，真有其事就经得起你核实。对方报得出你的个人信息，甚至有熟人的脸和声音，都不能证明他的身份。
  steps:
    - command: 挂电话，停止共享屏幕
      detail: 不念验证码，不点链接，不装软件，也不刷脸。对方越是不许你挂、不许你告诉别人，越要挂。
    - command: 用自己找到的号码核实
      detail: 亲友和领导，打通讯录里原有的号码；银行和平台，从官方 App 找客服；自称税务局的，拨 12366。没问清就不付款。
    - command: 拿不准就问 96110
      detail: 这是反诈专线，它打给你时也请接听。再把事情从头讲给身边的人听一遍。
    - command: 已经照做了，立刻补救
      detail: 转了钱就打 110 要求止付。说出过密码或验证码的，请银行挂失，并马上改密码。
  keywords: [是不是骗子, 诈骗电话, 冒充公检法, 安全账户, 说我涉嫌洗钱, 客服退款, 快递理赔, 取消会员扣费, 领导让我转账, AI 换脸, 可疑短信, 陌生来电, 猜猜我是谁, 解除分期]
en:
  title: A call or text is pushing me to pay
  intro: Hang up first, because a real request will survive being checked. Knowing your personal details proves nothing about who the caller is, and neither does a familiar face or voice.
  steps:
    - command: Hang up and stop sharing your screen
      detail: Read out no codes, open no links, install nothing and do not scan your face. Being told to stay on the line or keep it secret is all the more reason to hang up.
    - command: Check using a number you found yourself
      detail: Ring a relative or boss on the number you had already saved, reach a bank or online platform through its official app, and call 12366 about tax. Pay nothing until you have checked.
    - command: Ask 96110 if you are unsure
      detail: That is the anti-fraud line, so answer if it rings you. Tell the whole story to someone nearby as well.
    - command: Act at once if you went along with it
      detail: If you sent money, call 110 for a payment stop (紧急止付). If you gave away a password or code, have the bank block your card and change the password.
  keywords: [is this a scam, scam call, phishing, suspicious message, fake police, safe account, fake customer service, parcel refund, asking for verification code, OTP, boss wants a transfer, voice clone, impersonation, embassy call]
