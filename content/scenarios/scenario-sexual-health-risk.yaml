order: 58
theme: health
icon: male-female-outline
isSensitive: true
itemIds: [hiv-post-exposure-medication, confidential-hiv-testing, hepatitis-b-test-vaccine, use-condoms-consistently, hiv-pre-exposure-medication, sexual-assault-first-steps, mental-health-helplines]
zh-Hans:
  title: 没做保护措施，事后很担心
  intro: 艾滋病阻断药必须在 72 小时内开始，紧急避孕药也是越早越有效，半夜也别等。已经超时的，仍然要看医生、做检测。
  steps:
    - command: 72 小时内，马上去问阻断药
      detail: 向当地疾控中心问清哪家医院现在能开，直接去感染科让医生评估，2 小时内服药最好，争取不超过 24 小时。开了药就要连吃 28 天，复查的日子听医生安排。
    - command: 可能怀孕，尽早紧急避孕
      detail: 左炔诺孕酮片在药店不凭处方就能买，按说明书应在 72 小时内服。晚了但没过 5 天仍可能有用，赶快问医生或药师。
    - command: 不是自愿的，先保证安全
      detail: 错不在你。到安全的地方打 110，检查前尽量不洗澡、不丢衣物；还没想好报不报警，也先去医院。
    - command: 到时间再测，测完要复查
      detail: 刚发生就测出的阴性不算数。满 2 周到疾控中心免费、保密地查 HIV，隔 2–4 周复查，满 3 个月还是阴性才基本排除。
    - command: 乙肝和其他性病一起问
      detail: 第一次就诊就告诉医生你打没打全乙肝疫苗，并问梅毒、淋病等该何时查。
    - command: 等结果期间，每次都用套
      detail: 往后还常有这类风险的，可以咨询暴露前预防用药。怕得吃不下、睡不着，就打 12356 聊一聊。
  keywords: [没戴套, 无套, 套破了, 高危性行为, 一夜情, 约炮, 恐艾, 爱滋, PEP, 窗口期, 性病检查, 事后药, 怕怀孕, 保险套]
en:
  title: I'm worried after unprotected sex
  intro: Medicine to prevent HIV must start within 72 hours, and emergency contraception also works best early, so do not wait for morning. If that time has passed, still see a doctor and get tested.
  steps:
    - command: Within 72 hours, ask for HIV PEP now
      detail: Ask the local CDC (疾控中心) which hospital can prescribe it (阻断药) now, and go to its infectious diseases clinic to be assessed; it is best started within 2 hours, or failing that within 24. If you are given it, complete all 28 days and test on the dates the doctor sets.
    - command: If pregnancy is possible, act early
      detail: Pharmacies sell levonorgestrel (左炔诺孕酮片) without a prescription, labelled for use within 72 hours. It may still help up to 5 days afterwards, so ask a doctor or pharmacist quickly.
    - command: If you did not consent, get safe first
      detail: You are not to blame. Call 110 from somewhere safe, try not to wash or discard clothing before an examination, and go to hospital even if you are undecided about reporting it.
    - command: Test at the right time, then retest
      detail: A negative result straight afterwards proves nothing. Have a free, confidential HIV test at the CDC after 2 weeks and again 2–4 weeks later; a negative at 3 months all but rules it out.
    - command: Ask about hepatitis B and other infections
      detail: At your first visit, say whether you have had the full hepatitis B vaccine course. Ask when to test for syphilis, gonorrhoea and the rest.
    - command: Use condoms every time while you wait
      detail: If this kind of risk is likely to recur, ask about preventive medicine (PrEP). If fear is stopping you eating or sleeping, talk it over on 12356.
  keywords: [no condom, condom broke, condom slipped, one-night stand, hookup, risky sex, AIDS scare, STI test, STD, window period, morning-after pill, Plan B, pregnancy scare, sexual health clinic]
