order: 72
theme: money
icon: lock-closed-outline
itemIds: [unique-email-password, enable-two-step-verification, screen-lock-sim-pin, review-logged-in-devices, rebind-before-changing-number, limit-app-permissions, decline-face-recognition, request-personal-data-deletion, check-credit-report]
zh-Hans:
  title: 担心账号被盗、信息泄露
  intro: 多数账号都靠邮箱和手机号找回，守住这两样最划算。今天先给邮箱换一个独有的密码、打开两步验证，再给 SIM 卡设上 PIN 码。已经发现陌生登录的，先删掉不是你设的邮件转发，再改密码，让所有设备下线。
  keywords: [盗号, 微信被盗, QQ 被盗, 异地登录, 密码泄露, 密码怎么设, 撞库, 双重认证, 隐私保护, 个资外泄, 黑客, 骇客, 换手机号, 强制刷脸]
en:
  title: I'm worried about my accounts and data
  intro: Most accounts are recovered through your email or phone number, so those two repay protection best. Today, give your email a password of its own, turn on two-step verification and put a PIN on your SIM. If you have already seen a strange sign-in, delete any mail forwarding you did not set up, then change the password and sign out every device.
  keywords: [hacked, account stolen, someone logged in, data breach, password leak, strong password, password manager, 2FA, two-factor, privacy, online security, changing my number, app tracking, facial recognition]
