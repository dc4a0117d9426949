order: 133
theme: law
icon: reader-outline
isSensitive: true
phoneNumbers: ['12348']
itemIds: [cooperate-with-police-checks, get-lawyer-when-accused, apply-legal-aid, read-before-signing, track-paperwork-and-deadlines, respond-to-false-accusations, recognize-common-scams]
zh-Hans:
  title: 警察要找我问话
  intro: 按要求到场，问明自己是证人还是嫌疑人，嫌疑人从第一次讯问起就能请律师。只在电话里“办案”、还让你转钱的，是骗子。
  steps:
    - command: 配合到场，问清事由
      detail: 记下办案单位和到达的时间，把去向告诉家人。觉得冤枉也不要推搡，异议留到事后提。
    - command: 尽早联系律师
      detail: 请不起就拨 12348 问法律援助。刑事传唤一次以 12 小时为限，特别重大复杂的案件是 24 小时。
    - command: 记录别删，别找报案人
      detail: 手机里的对话和行程也许正好能证明你的清白。需要和对方沟通的，交给律师。
    - command: 照实回答，核对笔录
      detail: 记不清就说记不清，不要猜；与案件无关的问题可以拒答。笔录与你的原话不符，要求改正后再签，空白页不签。
    - command: 走之前问下一步
      detail: 要到书面凭据，问明何时有结果、找谁查询。不要送礼或花钱托人。
    - command: 确属诬告，再去追究
      detail: 先把自己的案子处理好。能证明对方明知是假还要告你，就带着证据报案；只是认错、记错的不算。
  keywords: [传唤, 派出所叫我去, 做笔录, 录口供, 协助调查, 被抓了, 被拘留, 刑拘, 家人被带走, 被冤枉, 被人报警, 被举报, 被诬告, 落口供, 找律师]
en:
  title: The police want to question me
  intro: Attend, and ask whether you are a witness or a suspect, as a suspect may hire a lawyer from the first interview. An “officer” who works only by phone and wants a transfer is a scammer.
  steps:
    - command: Attend and ask why
      detail: Note the police unit and the time you arrive, and tell your family where you are. Do not push or struggle, however unfair it feels; object afterwards.
    - command: Contact a lawyer early
      detail: If you cannot afford one, call 12348 about legal aid (法律援助). A criminal summons (传唤) lasts at most 12 hours, or 24 in an especially serious and complex case.
    - command: Keep your records and avoid your accuser
      detail: The chats and journeys on your phone may be what clears you. Leave any contact with the other side to your lawyer.
    - command: Answer truthfully and check the record
      detail: If you cannot remember, say so rather than guess, and you may decline questions unrelated to the case. Have the written record (笔录) corrected wherever it differs from your words, and never sign a blank page.
    - command: Ask what happens next
      detail: Get something in writing, a date for the outcome and a person to contact. Offer no gifts and pay nobody to pull strings.
    - command: Deal with a false accuser afterwards
      detail: Put your own defence first. Report the accuser if you can show they knew the story was false; an honest mistake does not count.
  keywords: [arrested, detained, in custody, police interview, interrogation, summoned, give a statement, falsely accused, framed, under investigation, need an attorney, solicitor, my rights, reported to police]
