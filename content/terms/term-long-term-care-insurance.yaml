order: 23
itemIds: [long-term-care-insurance]
zh-Hans:
  term: 长期护理保险
  definition: 简称长护险，是为长期不能自理的人分担照护费的社会保险，由医保部门经办，各地开办有先后。参保人重度失能超过半年并通过评估，在家或住机构都可以享受。比如一位退休职工中风后一直卧床，合规的上门护理费约能报七成，按城乡居民参保的则约五成，每年都有上限。钱通常直接付给提供护理的一方，不发给家属，床位费和伙食费也不包。
  aliases: [长期护理保险]
  keywords: [长护险, 社保第六险, 长照, 护工费报销, 失能补贴, 瘫痪在床, 失能评估]
en:
  term: Long-term care insurance
  definition: This public scheme (长期护理保险) shares the cost of looking after people who cannot manage daily life, and is being introduced area by area through medical insurance offices. Members who have been severely disabled for over six months and pass an assessment can use it at home or in a care home. A retired employee left bedridden by a stroke, for example, has about 70% of eligible home care fees met, against about 50% for someone on resident cover, both up to a yearly cap. The money normally goes to the care provider rather than the family, and does not cover bed or meals.
  aliases: [long-term care insurance]
  keywords: [LTCI, carer costs, caregiver, nursing home fees, social care, eldercare funding, changhuxian]
