order: 6
itemIds: [dispatch-worker-equal-pay]
zh-Hans:
  term: 劳务派遣
  definition: 和一家公司签劳动合同，却被它派到另一家单位上班、听那边指挥的用工方式。比如你天天在银行大堂工作，合同上盖的却是某人力资源公司的章，法律上的雇主就是后者。这种方式只准用于临时、辅助或替班的岗位，做同类工作的派遣工与正式工要按同一套办法算工资。
  aliases: [派遣工]
  keywords: [不是正式工, 外包, 第三方合同, 临时工, 编外, 劳务工, 外判, 人力派遣]
en:
  term: Labour dispatch
  definition: In labour dispatch (劳务派遣), an agency employs you and sends you to work under another organisation's direction. If you spend every day in a bank branch but your contract bears a staffing company's seal, for example, the staffing company is your legal employer. The arrangement is allowed only for temporary, support or stand-in posts, and your pay must be worked out in the same way as that of direct staff doing similar work.
  aliases: [labour dispatch, agency workers]
  keywords: [labor dispatch, temp agency, temping, outsourced, contractor, third-party contract, paiqian]
