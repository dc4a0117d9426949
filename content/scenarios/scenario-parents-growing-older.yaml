order: 123
theme: family
icon: people-outline
itemIds: [living-alone-support-plan, prevent-falls-at-home, delayed-head-injury-signs, heatwave-elder-check-ins, memory-clinic-assessment, timely-cataract-surgery, get-hearing-aids, keep-hobby-in-later-life, elder-dog-walking-safety]
zh-Hans:
  title: 爸妈老了，我不在身边
  intro: 和父母商量，留一把钥匙给住得近的人。老人突然糊涂，马上请人在当地打 120；撞头几周后变迟钝、走不稳，也要立刻送急诊。
  keywords: [空巢老人, 独居老人, 留守老人, 父母在老家, 异地养老, 担心父母, 长者, 爸妈不接电话, 适老化改造, 老人防摔, 妈妈记性变差, 老年痴呆, 失智, 耳背, 老人孤单]
en:
  title: My ageing parents live far away
  intro: Agree with your parents to leave a key with someone nearby. Have that person call 120 if a parent is suddenly confused, and get them to hospital at once if they are slow or unsteady weeks after a head knock.
  keywords: [aging parents, elderly parents, mum lives alone, dad lives alone, worried about my mom, long-distance caregiving, parent not answering phone, seniors, aging in place, fall prevention, getting forgetful, dementia, Alzheimer's, hard of hearing, lonely parent]
