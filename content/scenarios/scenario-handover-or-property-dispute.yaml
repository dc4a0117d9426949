order: 105
theme: housing
icon: construct-outline
itemIds: [photograph-scene-evidence, claim-late-handover-damages, inspect-new-home, record-developer-promises, agree-repair-price-first, property-fee-utility-cutoffs, legal-claim-deadlines]
zh-Hans:
  title: 和开发商或物业起了纠纷
  intro: 不论找开发商还是物业，都把要求写成文字送过去并留底，光打电话日后很难证明。想退房的别久等，这项权利会过期。
  steps:
    - command: 拍下问题，翻出合同
      detail: 漏水、开裂的地方在动手修之前拍好，从门牌一直拍到细部。对照合同、质量保证书和当初的宣传，标出对方没做到的地方。
    - command: 逾期不交房，寄催告函
      detail: 寄往合同上的地址，要求交房并付违约金，留好签收记录。合同没有另行约定的，催后满 3 个月还不交，就可以退房。
    - command: 质量有问题，书面报修
      detail: 保修年限看《住宅质量保证书》，其中防水自竣工验收合格起至少 5 年。保修期内开发商不修或一拖再拖，可以自己请人，凭票据向它要钱。
    - command: 物业停水电催费，就去投诉
      detail: 带上催费单和停供时间的记录，找区县的住建局或房管局。约定的物业费仍要交，擅自多收的可以不给；欠的若是水电费本身，供应单位催缴并通知后可以停供。
    - command: 赶在期限内起诉
      detail: 索赔的时效一般是 3 年。因延期而退房，合同没约定期限的，须在知道或应当知道能退之后 1 年内提出；开发商催你表态的，只有 3 个月。
  keywords: [延期交房, 迟迟不交房, 烂尾楼, 新房漏水, 渗水, 墙面裂缝, 货不对板, 房产证办不下来, 我要退房, 业主维权, 物业乱收费, 物业断电, 建商, 管理费, 交屋]
en:
  title: I'm in dispute with a developer or property manager
  intro: Put your demand to the developer or property manager (物业) in writing and keep a copy, as phone calls are hard to prove. If you want to cancel the purchase, act soon, because that right expires.
  steps:
    - command: Photograph the problem and find the contract
      detail: Before any repair, take pictures of leaks and cracks, from the door number down to the detail. Mark where the contract, warranty or sales material has not been honoured.
    - command: If handover is late, post a formal demand
      detail: Send the letter (催告函) to the address in the contract, asking for the home and damages, and keep proof of delivery. Unless the contract says otherwise, you can cancel if 3 more months pass without handover.
    - command: Report defects in writing
      detail: The quality warranty (住宅质量保证书) gives the periods, with waterproofing covered for at least 5 years from the building's completion inspection. If the developer refuses or keeps stalling under warranty, hire someone yourself and claim the cost with receipts.
    - command: Report cut-offs over management fees
      detail: Take the fee notice and a log of the outage to the district housing bureau (住建局 or 房管局). You still owe the agreed fee, though not unauthorised extras, and a utility supplier may cut you off after a demand and notice if its own bill is unpaid.
    - command: Sue before time runs out
      detail: A claim for damages normally has a 3-year limit. Unless the contract sets its own deadline, cancel for delay within 1 year of when you knew or should have known you could, or within 3 months if the developer asks you to decide.
  keywords: [late handover, delayed completion, stalled construction, new flat leaking, water damage, cracked walls, snagging, building defects, not as advertised, title deed delayed, service charge, HOA fees, management company, water shut off, builder won't fix]
