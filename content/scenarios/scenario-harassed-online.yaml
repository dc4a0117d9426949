order: 132
theme: law
icon: chatbubbles-outline
isSensitive: true
phoneNumbers: ['110', '12356']
itemIds: [respond-to-online-abuse, never-pay-sextortion, get-police-report-receipt, request-personal-data-deletion, avoid-rumors-and-insults, mental-health-helplines]
zh-Hans:
  title: 在网上被骂、造谣或勒索
  intro: 先留证据再举报，因为帖子随时可能被删。别回骂，也别付钱，把事情告诉一个信得过的人。
  steps:
    - command: 录屏保存
      detail: 把内容、链接、对方主页和收款码一起录进去，原始对话留在手机里。自己的账号先别清空或注销。
    - command: 不回应，不转账
      detail: 关闭陌生人私信和评论，回骂可能让你也受处罚。遇到勒索，不讲价、不赴约，也别急着拉黑，以免丢了记录；给过钱的就此停下，再给通常只会换来下一次要挟。
    - command: 要求平台删除
      detail: 从举报入口提交身份信息和证据，记下提交的时间。平台拖着不处理，要为扩大的损害担责。
    - command: 被勒索、恐吓或人肉就报警
      detail: 打 110，或带着手机去派出所，对方要的钱再少也可以报。记得要受案回执。
    - command: 仍不停止，去法院
      detail: 情况紧迫的可以申请人格权侵害禁令。侮辱、诽谤一般要你自己起诉，确实查不出对方是谁时，可请法院让警方协助。
    - command: 难受时放下手机
      detail: 请朋友替你查看和保存新消息。撑不住就拨心理援助热线 12356，有伤害自己的冲动时直接打 110 或 120。
  keywords: [网暴, 网络霸凌, 被开盒, 被挂了, 起底, 造黄谣, 裸聊被录像, 裸照威胁, 私密照外流, 换脸视频, 私信骚扰, 名誉权, 敲诈, 群里骂我]
en:
  title: I'm being abused or blackmailed online
  intro: Save the evidence before you report anything, because posts can be deleted at any time. Do not trade insults or pay, and tell someone you trust what is happening.
  steps:
    - command: Record your screen
      detail: Capture the content, its link, the sender's profile and any payment code, and leave the original chat on your phone. Do not wipe or close your own account.
    - command: Do not reply or pay
      detail: Turn off messages and comments from strangers, as insulting them back can get you penalised too. Do not bargain with or meet a blackmailer, or rush to block them and lose the record; if you have paid, stop, since paying usually brings another demand.
    - command: Tell the platform to take it down
      detail: Send your identity details and evidence through its reporting tool, and note when you did. If it is slow to act, it can be made to answer for the extra damage.
    - command: Report blackmail, threats or doxxing
      detail: Call 110 or take your phone to a police station, however small the sum demanded. Ask for the case receipt (受案回执).
    - command: Go to court if it carries on
      detail: In an urgent case, apply for an order to stop it (人格权侵害禁令). You normally bring an insult or defamation case yourself, but the court can ask the police to help if you cannot identify the person.
    - command: Put the phone down when it is too much
      detail: Ask a friend to check and save new messages for you. Call the 12356 crisis line if you cannot cope, or 110 or 120 if you feel you may hurt yourself.
  keywords: [cyberbullying, trolls, doxxed, sextortion, leaked nudes, revenge porn, threatening to share photos, deepfake, spreading rumours, false rumors, slander, libel, hate messages, online harassment]
