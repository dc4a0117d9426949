order: 75
theme: money
icon: receipt-outline
itemIds: [photograph-scene-evidence, rely-on-platform-rules, wait-before-big-purchases, livestream-purchase-complaints, unsafe-food-compensation, choose-labeled-food, online-shopping-fraud-steps, claim-compensation-without-threats]
zh-Hans:
  title: 东西有问题，商家不肯退
  intro: 东西先别扔，也别自己修，它就是证据。卖家不肯退，就依次找平台、12315 和法院，前两步都不花钱。
  steps:
    - command: 拍下问题，存好订单
      detail: 实物、包装和快递单一起拍。商品页面、主播的承诺和客服对话也截下来，卖家随时可能修改。
    - command: 用文字提出要求
      detail: 写明哪里有问题、要退还是要赔；网购收货未满七天且商品完好的，多数可以直接无理由退。别说“不给钱就曝光”，以免被反告敲诈。
    - command: 看看能不能多赔
      detail: 商家欺诈的，另赔三倍价款，至少 500 元；食品不合安全标准的，另赔十倍，至少 1000 元。普通的质量毛病，以及不影响安全、也不误导人的标签小错，不适用这两条。
    - command: 请平台介入，再打 12315
      detail: 把证据传到订单的售后入口；直播间里买的，同时向平台索要经营者和主播的身份信息。如果是绕开平台转账后被骗，先打 110 止付。
    - command: 调解不成，再考虑起诉
      detail: 网购纠纷可以在收货地的法院立案，索赔 1 万元以内的受理费是 50 元。先算算值不值得搭上几天工夫。
  keywords: [退货, 不给退款, 买到假货, 货不对板, 质量问题, 怎么投诉商家, 消费者维权, 退一赔三, 假一赔十, 吃出异物, 过期食品, 消协, 消委会, 瑕疵品]
en:
  title: The seller won't refund a faulty item
  intro: Do not throw it away or mend it yourself, because it is your evidence. If the seller refuses, go to the platform and then the 12315 consumer line, both free, before you consider court.
  steps:
    - command: Photograph the fault and save the order
      detail: Show the item with its packaging and delivery label. Capture the listing, any livestream promises and your chats before the seller changes them.
    - command: Make your demand in writing
      detail: Say what is wrong and what you want; most online purchases, if intact, can also go back within seven days of delivery without a reason. Never say “pay or I go public”, which invites an extortion complaint.
    - command: See whether you are owed more
      detail: You can claim an extra three times the price for fraud (at least ¥500), or ten times for food that fails safety standards (at least ¥1,000). Neither applies to an ordinary defect, or to a labelling slip that is harmless and misleads nobody.
    - command: Bring in the platform, then call 12315
      detail: Upload your evidence on the order's after-sales page, and for a livestream purchase ask the platform to identify the operator and the host. If you were cheated after paying outside the platform, call 110 first to stop the payment.
    - command: Consider suing if mediation fails
      detail: For an online order you can file where it was delivered, and the fee is ¥50 on claims up to ¥10,000. Decide first whether it is worth several days of your time.
  keywords: [refund refused, return an item, defective, arrived broken, counterfeit, fake goods, not as described, consumer rights, complain about a shop, ripped off, expired food, Taobao dispute, small claims, money back]
