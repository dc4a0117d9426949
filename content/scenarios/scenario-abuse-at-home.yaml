order: 131
theme: law
icon: shield-outline
isSensitive: true
phoneNumbers: ['110', '12348']
itemIds: [domestic-violence-protection-order, violent-thoughts-urgent-help, get-police-report-receipt, photograph-scene-evidence, record-key-conversations, apply-legal-aid, mental-health-helplines, understand-divorce-routes]
zh-Hans:
  title: 家里有人打我、威胁我
  intro: 这不是你的错，有危险时先脱身，再打 110。对方掐过你的脖子，或扬言杀人、带孩子一起死，就可能危及性命，今天就求助。
  steps:
    - command: 先到安全的地方
      detail: 能走就带上孩子，去邻居家、亲友家或派出所。不要为了收拾东西或取证多停留。
    - command: 报警时说明是家暴
      detail: 这不是家务事，警察接到报警就得管。请民警留下出警记录、协助你就医验伤，并问能否给对方开告诫书，这些以后在法院都用得上。
    - command: 看伤，把证据存到别处
      detail: 向医生照实说伤是怎么来的。伤处照片、病历、威胁消息和对方写的保证书，备份到对方碰不到的地方，原件也留着。
    - command: 申请人身安全保护令
      detail: 向法院申请，不花钱，也不必先离婚；法院受理后应在 72 小时内裁定，紧急的 24 小时内。你因受胁迫去不了，近亲属、警方、妇联或居委会可以代办。
    - command: 对方再来，每次都报警
      detail: 保护令可以禁止对方接触你、责令其搬走，违反的可被罚款或拘留；有效期最长 6 个月，到期前可申请延长。它挡不住突然的袭击，仍要事先想好往哪里躲。
    - command: 找人帮你走下一步
      detail: 离婚、孩子和赔偿的事，拨 12348 咨询并问法律援助。想找人说说话，拨心理援助热线 12356。
  keywords: [家暴, 家庭暴力, 老公打我, 老婆打我, 男朋友打我, 爸妈打我, 被儿子打, 掐脖子, 喝醉了打人, 虐待, 不敢回家, 前任纠缠, 恐怖情人, 他说要杀我, 禁制令, 继父打, 跟踪我, 锁在家里, 不让我出门, 拿刀威胁, 毒打孩子]
en:
  title: Someone at home hits or threatens me
  intro: This is not your fault; if you are in danger, get away and then call 110. If the person has choked you, or threatened to kill or to die with the children, lives may be at risk, so get help today.
  steps:
    - command: Get somewhere safe
      detail: If you can leave, take any children to a neighbour, a friend or a police station. Do not stay to pack or to gather evidence.
    - command: Tell the police it is domestic violence
      detail: It is not a private matter, and the police must respond. Ask them to record the call-out, help you get your injuries examined and consider a written warning (告诫书), all of which is useful in court later.
    - command: See a doctor and store proof elsewhere
      detail: Tell the doctor how the injuries really happened. Keep photos, medical notes, threats and any written promise to stop, with copies where the person cannot reach them.
    - command: Apply for a protection order
      detail: The order (人身安全保护令) is free and needs no divorce, and the court must rule within 72 hours of accepting your application, or 24 if it is urgent. If force or intimidation stops you going, a close relative, the police, the Women's Federation (妇联) or your residents' committee can apply for you.
    - command: Report every breach
      detail: An order can ban contact and make the person move out, with a possible fine or detention for a breach; it lasts up to 6 months, and you can ask to extend it before it expires. It cannot stop a sudden attack, so still plan where you would go.
    - command: Get help with what comes next
      detail: Call 12348 about divorce, children, compensation and legal aid. If you need someone to talk to, call the 12356 crisis line.
  keywords: [domestic abuse, husband hits me, wife hits me, boyfriend hit me, parents beat me, abusive partner, strangled, restraining order, afraid to go home, violent when drunk, ex stalking me, battered, elder abuse, DV, won't let me out, threatens to kill, scared of my partner, controlling partner, hiding from partner]
