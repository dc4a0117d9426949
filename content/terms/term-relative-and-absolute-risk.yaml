order: 37
itemIds: [menopause-treatment-assessment, avoid-antioxidant-supplements, vitamin-c-cold-myth]
zh-Hans:
  term: 相对风险与绝对风险
  definition: 绝对风险是一件事发生的实际可能性，相对风险是两组人的可能性之比。同样是“降低一半”，可以是从 20% 到 10%，也可以是从万分之二到万分之一。比如一项更年期激素试验中，合用雌、孕激素者的乳腺癌多了约 26%，换成人数，是每 1 万人每年多 8 例。看到升降的百分比，先问原来的风险有多大。
  aliases: [相对风险]
  keywords: [RR, 风险比, 相对危险度, 基础风险, 百分点, 风险翻倍, 风险降低什么意思]
en:
  term: Relative and absolute risk
  definition: Absolute risk is the actual chance that something happens, while relative risk compares that chance between two groups. “Halved” can mean a fall from 20% to 10%, or from 2 in 10,000 to 1 in 10,000. In one menopause trial, for example, oestrogen plus progestogen raised breast cancer by about 26%, which came to 8 extra cases per 10,000 women a year. Whenever you see a percentage rise or fall, ask how large the risk was to begin with.
  aliases: [relative risk]
  keywords: [RR, risk ratio, hazard ratio, baseline risk, percentage points, doubles the risk, number needed to treat]
