order: 114
theme: family
icon: heart-dislike-outline
isSensitive: true
itemIds: [understand-divorce-routes, marital-property-defaults, spouse-debt-liability, recover-diverted-marital-funds, detail-child-custody-terms, self-care-after-divorce, mental-health-helplines]
zh-Hans:
  title: 我在考虑离婚
  intro: 开口之前，先弄清家里的财产和债务，留好记录。对方有暴力或威胁的，别单独摊牌，可向法院申请人身安全保护令，危险时打 110。
  steps:
    - command: 列出家底，备份凭证
      detail: 房、车、存款和贷款逐项记下，标明是婚前还是婚后的。发现钱被转走或送给了第三者，把你能合法拿到的流水和消息存好。
    - command: 来路不明的债不要认
      detail: 对方独自借的、远超家用的钱，原则上不归你还，除非债主证明它用于共同生活或经营。补一个签名，甚至口头答应，都可能让你背上它。
    - command: 把孩子的安排写具体
      detail: 跟谁住、抚养费每月几号付多少、什么时间接送，都落到纸上。孩子满 8 岁的，要尊重他自己的意愿。
    - command: 选择登记还是起诉
      detail: 都谈妥了就一起申请，过完 30 天冷静期，再在随后 30 天内同去领证，错过则申请作废。有一方不同意，或财产、孩子谈不拢，就去法院。
    - command: 给自己留些支撑
      detail: 确认医保不会因为分开而断缴，把近况告诉一个信得过的人。难受时可以打 12356，别靠喝酒熬。
  keywords: [想离婚, 过不下去了, 怎么离婚, 离婚协议, 对方不肯离, 老公出轨, 老婆出轨, 外遇, 小三, 分居, 财产分割, 转移财产, 抚养权, 孩子归谁, 净身出户]
en:
  title: I'm considering divorce
  intro: Record what you both own and owe before you raise it. If your spouse is violent or threatening, do not break the news alone; you can ask a court for a protection order (人身安全保护令), and call 110 in danger.
  steps:
    - command: List your finances and copy the proof
      detail: Note each home, car, account and loan, and whether it dates from before or after the marriage. If money has been moved or given to a lover, save the statements and messages you can lawfully obtain.
    - command: Do not accept unexplained debts
      detail: What your spouse borrowed alone, far beyond household needs, is normally not yours unless the lender proves it funded your shared life or business. A later signature or even a spoken promise could make you liable.
    - command: Spell out the arrangements for children
      detail: Write down where they will live, how much support is due on what day, and the times for visits. Respect the wishes of a child aged 8 or over.
    - command: Choose the registry or the court
      detail: If everything is agreed, apply together, wait out the 30-day cooling-off period (冷静期) and return together within the next 30 days for the certificate, or the application lapses. If one of you refuses, or you cannot settle property or children, go to court.
    - command: Line up support for yourself
      detail: Make sure your health insurance will not lapse when you separate, and tell someone you trust. On bad days, call the 12356 helpline instead of reaching for a drink.
  keywords: [want a divorce, leave my husband, leave my wife, marriage is over, separation, splitting up, cheating spouse, affair, divorce settlement, contested divorce, dividing assets, hiding money, child custody, who gets the kids, child maintenance]
