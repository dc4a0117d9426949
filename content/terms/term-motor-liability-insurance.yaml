order: 16
itemIds: [sufficient-third-party-cover]
zh-Hans:
  term: 交强险与三者险
  definition: 这两种车险赔的都是被你撞到的人和物，不管你自己的车。交强险必须买，你有责任时最多赔死亡伤残 18 万元、医疗费 1.8 万元、财物 2000 元，三项不能互相挪用；三者险自愿买，在保额内接着赔超出的部分。比如你负全责，对方治伤花了 10 万元，交强险之外的 8.2 万元就要靠三者险，没买只能自己出。
  aliases: [交强险, 商业三者险, 三者险, 第三者责任险]
  keywords: [车险, 只买交强险行吗, 强制险, 商业险, 三责险, 撞人谁赔, 第三保, 车险买多少]
en:
  term: Compulsory and commercial third-party motor insurance
  definition: Both policies pay for the people and property you hit, not for your own car. When you are at fault, compulsory cover (交强险) pays up to ¥180,000 for death or disability, ¥18,000 for treatment and ¥2,000 for property, and each limit stands alone. Optional third-party cover (三者险) pays the rest up to the limit you chose. If you are wholly to blame and the victim's treatment costs ¥100,000, for example, ¥82,000 of it falls on that second policy or on you.
  aliases: [third-party cover, third-party liability cover, compulsory policy (交强险)]
  keywords: [car insurance, auto insurance, liability coverage, mandatory insurance, jiaoqiangxian, who pays after a crash]
