order: 123
theme: family
icon: people-outline
itemIds: [living-alone-support-plan, prevent-falls-at-home, delayed-head-injury-signs, heatwave-elder-check-ins, memory-clinic-assessment, timely-cataract-surgery, get-hearing-aids, keep-hobby-in-later-life, elder-dog-walking-safety]
zh-Hans:
  title: 爸妈老了，我不在身边
  intro: 先和父母商量，托一位住得近的人保管钥匙，电话打不通时有人能上门。下次回家，装好浴室扶手和夜灯，顺便留意他们的眼睛、耳朵和记性。要是听出老人突然糊涂，或撞头几周后变得迟钝、走不稳，别等你赶回去，马上请人送急诊或在当地打 120。
  keywords: [空巢老人, 独居老人, 留守老人, 父母在老家, 异地养老, 担心父母, 长者, 长辈, 适老化改造, 老人防摔, 妈妈记性变差, 老年痴呆, 失智, 耳背, 老人孤单]
en:
  title: My ageing parents live far away
  intro: With your parents' agreement, leave a key with someone nearby who can go round when the phone is not answered. On your next visit, fit bathroom rails and night lights, and notice how their sight, hearing and memory are holding up. If a parent is suddenly confused, or becomes slow or unsteady weeks after a knock to the head, have someone there take them to hospital or call 120 without waiting for you.
  keywords: [aging parents, elderly parents, mum lives alone, dad lives alone, worried about my mom, long-distance caregiving, empty nest, seniors, aging in place, fall prevention, getting forgetful, dementia, Alzheimer's, hard of hearing, lonely parent]
