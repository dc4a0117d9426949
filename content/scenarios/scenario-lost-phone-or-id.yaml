order: 71
theme: money
icon: phone-portrait-outline
itemIds: [lost-phone-steps, review-logged-in-devices, dispute-card-fraud, replace-lost-id-card, audit-cards-in-your-name, check-credit-report]
zh-Hans:
  title: 手机或身份证丢了
  intro: 手机不见了，先借电话挂失号码，再回头找，免得有人拿它冒充你。只丢了身份证的，直接去派出所。
  steps:
    - command: 挂失手机号
      detail: 移动 10086，联通 10010，电信 10000。挂失以后，拿到手机的人就收不到你的验证码。
    - command: 远程锁机，改密码
      detail: 开过查找功能的，用另一台设备锁定手机并清除数据，但没备份的内容会就此丢失。接着更换邮箱、微信和支付宝的密码，把丢失的手机移出登录名单。
    - command: 看看钱有没有被动过
      detail: 发现陌生的扣款，或者银行卡也一起丢了，立刻请银行冻结。留好账单，报警后向银行提出异议。
    - command: 去派出所报失、补证
      detail: 报失的回执要收好，日后被人冒用时可作凭据。丢了身份证的当场申请补领，急用就加办临时身份证；人在外地，先问能否就地办。
    - command: 过些天查一遍名下
      detail: 手机卡用“一证通查”，银行卡用云闪付，贷款看信用报告。有不是你办的，马上找那家机构核实。
  keywords: [手机被偷, 手机不见了, 手机掉了, 找回手机, 钱包丢了, 包被偷了, 身份证补办, 身份证挂失, 证件遗失, 异地补证, 补卡, 冻结微信, 身份被冒用, 落在出租车上]
en:
  title: I've lost my phone or ID card
  intro: If your phone has gone, borrow another and suspend your number before you go looking, in case someone uses it to pass as you. If only your ID card is missing, go straight to a police station.
  steps:
    - command: Suspend your number
      detail: Call 10086 for China Mobile, 10010 for China Unicom or 10000 for China Telecom. Once it is suspended (挂失), whoever has the phone stops receiving your verification codes.
    - command: Lock the phone and change passwords
      detail: If its find-my-phone feature was on, lock and erase it from another device, though you will lose anything not backed up. Then change your email, WeChat and Alipay passwords and remove the phone from their device lists.
    - command: Check whether money has moved
      detail: Have the bank freeze a card at once if you see a strange charge or lost the card too. Keep the statement, report it to the police and dispute the charge with the bank.
    - command: Report the loss at a police station
      detail: Keep the receipt in case your identity is misused later. If your ID card has gone, apply for a new one, and a temporary one (临时身份证) if you need it soon; away from home, ask first whether you can apply locally.
    - command: Check later for accounts in your name
      detail: Use the national SIM lookup (一证通查), the UnionPay app for bank cards and your credit report for loans. Query anything you did not open straight away.
  keywords: [phone stolen, lost mobile, missing cell phone, find my iPhone, pickpocketed, lost wallet, purse stolen, replace identity card, temporary ID, block SIM, freeze WeChat, identity theft, left in a taxi, bag snatched]
