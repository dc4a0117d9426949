order: 24
itemIds: [cpr-and-aed]
zh-Hans:
  term: 自动体外除颤器（AED）
  definition: 给普通人用的便携急救机器，能分析心律，在需要时用电击帮心脏恢复正常跳动。要不要电击由机器判断，没学过的人开机后照着语音做就行。比如地铁站里有人倒下，叫不醒也没有正常呼吸，一人马上按压胸口，另一人打 120 并去取它。机器分析和放电时谁都别碰患者，之后立刻接着按。
  aliases: [自动体外除颤器, AED]
  keywords: [除颤仪, 电击器, 救命神器, 心脏电击, 去颤器, 傻瓜电击器, 电极片]
en:
  term: Automated external defibrillator (AED)
  definition: An AED (自动体外除颤器) is a portable machine, made for the public, that reads the heart's rhythm and can give a shock to restore it. The machine decides whether a shock is needed, so an untrained person need only switch it on and follow the voice. If someone in a station collapses, will not wake and is not breathing normally, one person starts chest compressions while another calls 120 and fetches it. Keep everyone clear while it analyses and shocks, then resume compressions at once.
  aliases: [automated external defibrillator, defibrillator, AED]
  keywords: [defib, heart shock machine, heart starter, electrode pads, paddles, defibrillation, AEDs]
