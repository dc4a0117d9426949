order: 72
theme: money
icon: lock-closed-outline
itemIds: [unique-email-password, enable-two-step-verification, screen-lock-sim-pin, review-logged-in-devices, rebind-before-changing-number, limit-app-permissions, decline-face-recognition, request-personal-data-deletion, check-credit-report]
zh-Hans:
  title: 担心账号被盗、信息泄露
  intro: 给邮箱设独有的密码和两步验证，给 SIM 卡设密码。发现陌生登录，先删可疑的邮件转发，再改密码、让所有设备下线。
  keywords: [盗号, 微信被盗, QQ 被盗, 异地登录, 密码泄露, 密码怎么设, 撞库, 双重认证, 隐私保护, 个资外泄, 黑客, 骇客, 换手机号, 强制刷脸]
en:
  title: I'm worried about my accounts and data
  intro: Give your email its own password and two-step verification, and put a PIN on your SIM. After a strange sign-in, delete suspicious mail forwarding, change the password and sign out every device.
  keywords: [hacked, account stolen, someone logged in, data breach, password leak, strong password, password manager, 2FA, two-factor, privacy, online security, changing my number, app tracking, facial recognition]
