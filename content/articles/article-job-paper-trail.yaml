order: 6
topic: work
icon: documents-outline
itemIds:
  - keep-labor-contract-copy
  - probation-period-limits
  - demand-written-labor-contract
  - save-employment-evidence
  - calculate-overtime-pay
  - recover-unpaid-social-insurance
  - object-to-pay-cuts
  - refuse-forced-resignation
  - calculate-severance-pay
  - get-separation-certificate
  - claim-unemployment-benefit
  - recover-unpaid-wages
  - legal-claim-deadlines
links:
  - url: https://www.gov.cn/gongbao/content/2007/content_711013.htm
    label:
      zh-Hans: 《劳动合同法》第四十七条
      en: Labour Contract Law, article 47 (in Chinese)
  - url: https://www.court.gov.cn/fabu/xiangqing/282121.html
    label:
      zh-Hans: 最高法劳动争议司法解释（一）第四十二、四十四条
      en: Supreme Court labour dispute interpretation I, articles 42 and 44 (in Chinese)
  - url: https://rsj.ankang.gov.cn/Content-2150407.html
    label:
      zh-Hans: 《劳动争议调解仲裁法》第二十七条
      en: Labour dispute arbitration law, article 27 (in Chinese)
zh-Hans:
  title: 从入职到离职，该留下的每一张纸
  body: |
    你上班的记录几乎都存在公司的系统里，而你最需要它们的那天，往往正是账号被停用的那天。所以材料要在相安无事时留，这和信不信任老板没有关系。

    劳动纠纷争来争去，多半是四个问题：给谁干，干了多久，该拿多少，为什么走。一张纸值不值得存，就看它能不能回答其中一个。

    ## 第一个月：给谁干，从哪天起

    合同一次回答了前三个问题，前提是它填完整了，而且[你手里有一份](app://item/keep-labor-contract-copy)。工资栏空着就签字，等于让别人日后替你填答案。落笔前看看盖章的是哪家公司，再核对[试用期](app://item/probation-period-limits)：比如两年的合同，试用不能超过 2 个月。

    迟迟不给合同，就把录用通知、工牌和第一笔工资的流水收好。[满一个月还没签](app://item/demand-written-labor-contract)，此后可以主张双倍工资，最多 11 个月，而这笔账全靠入职日期来算。

    ## 每个发薪日：该拿多少

    在自己的手机或电脑上建一个文件夹，工资到账时花几分钟，[存下当月的记录](app://item/save-employment-evidence)：

    - 工资条和银行流水，奖金、补贴也在内。
    - 排班、打卡和叫你加班的消息。[要加班费](app://item/calculate-overtime-pay)得由你先举证，工作日、休息日和法定节日的倍数不同，要分开记。
    - 社保缴费明细。工资条上扣了，不代表真的交了，发现[漏缴](app://item/recover-unpaid-social-insurance)趁早打 12333。

    截图之外，原始聊天也别删。只存和你本人待遇有关的东西，客户名单、代码和技术文件不能带走。

    ## 有变动时：留下你的态度

    有一种纸公司不会给你，得自己写。接到不愿接受的[调岗或降薪](app://item/object-to-pay-cuts)通知，当天回一封邮件：“某日的通知已收到，我不同意，请按原合同执行。”然后照常出勤，并注明这不代表接受。闷头干上一个多月，可能被视为默认；赌气不去，又可能被记成旷工。口头答应你的加薪和奖金也一样，谈完发条消息请对方确认。

    ## 最后一周：为什么走

    整个文件夹里最值钱的，可能是“离职原因”那一行。公司让你走，却递来一份写着[“个人原因”的辞职申请](app://item/refuse-forced-resignation)，签下去，补偿和失业金多半就都没了。你可以带回家再答复，用存下的工资记录[自己算一遍补偿](app://item/calculate-severance-pay)：它看的是前 12 个月连奖金在内的平均数，不是底薪。谈妥的金额和付款日，都要写进协议。

    走之前拿到[离职证明](app://item/get-separation-certificate)，核对日期、岗位和工作年限。单位不能以交接没完为由扣着它。不是自愿离职、失业保险又缴满 1 年的，凭它尽快[登记并申领失业金](app://item/claim-unemployment-benefit)。

    ## 离开以后：别急着删

    还有钱没结清，就把材料按日期排好，[向劳动监察投诉或申请劳动仲裁](app://item/recover-unpaid-wages)，两条路都免费。证据放得住，权利却[有期限](app://item/legal-claim-deadlines)：欠薪要在离职后 1 年内申请仲裁，没签合同的双倍工资等请求，可能在职时就已经开始计时。

    读到这里时账号已经停了，也别认定没有办法。银行流水和社保记录不经过公司就能调出来，私人手机里的消息也还在。辞退和降薪的理由本来就该由单位证明；考勤拿不到的，设法证明这份记录确实在单位手里。

    多数人的这个文件夹永远用不上。真到用时，你可以平静地把记录摆上桌，不必和人争谁记得对。
  keywords: [劳动仲裁证据, 工作留痕, 入职注意事项, 离职注意事项, 离职材料, 打工人维权, 职场避坑, 被裁准备, 证明劳动关系, 钉钉记录, 薪资单, 粮单, 第一份工作]
en:
  title: The paperwork to keep from your first day to your last
  body: |
    Almost every record of your job sits on your employer's systems, and the day you most need them is often the day your login stops working. Keep copies while all is well, however much you trust your boss.

    Most work disputes come down to four questions: who employed you, for how long, what you were owed and why you left. A document is worth keeping if it answers one of them.

    ## The first month: who and since when

    A contract answers the first three, provided it is complete and [you hold a copy](app://item/keep-labor-contract-copy). Sign with the salary blank and someone else can fill in the answer later. Check which company's seal it bears, and the [probation period](app://item/probation-period-limits): a two-year contract, for example, allows at most 2 months.

    If no contract appears, keep your offer letter, staff pass and first pay record. [After a month without one](app://item/demand-written-labor-contract), you can claim double pay for up to 11 months, and the sum depends on proving your start date.

    ## Every payday: what you are owed

    Make a folder on your own device and spend a few minutes [saving the month's records](app://item/save-employment-evidence):

    - Payslips and bank statements, including bonuses and allowances.
    - Rotas, clock-in records and messages telling you to stay late. You must produce the first evidence in an [overtime claim](app://item/calculate-overtime-pay), and working days, rest days and public holidays have different rates.
    - Your social insurance statement. A deduction on a payslip does not prove payment, so report [missing contributions](app://item/recover-unpaid-social-insurance) promptly on 12333.

    Keep original chats as well as screenshots. Save only what concerns your own employment, never client lists, code or technical files.

    ## When things change: where you stood

    One document you have to write yourself. If you are given a [transfer or pay cut](app://item/object-to-pay-cuts) that you do not accept, email that day: “I have received the notice, I do not agree, and I ask that my contract be followed.” Keep turning up, noting that this is not acceptance. Complying silently for over a month may count as consent, and staying away as unauthorised absence. Likewise, follow any spoken promise of a rise or bonus with a message asking for confirmation.

    ## The last week: why you left

    The most valuable line in the folder may be the reason for leaving. If the company wants you out but hands you [a resignation “for personal reasons”](app://item/refuse-forced-resignation), signing will probably cost you both severance and unemployment benefit. Take it home and use your records to [work out the figure yourself](app://item/calculate-severance-pay). It rests on your average pay over 12 months, bonuses included. Get the agreed amount and payment date in writing.

    Collect your [separation certificate](app://item/get-separation-certificate) (离职证明) and check the dates, post and length of service. It cannot be withheld over an unfinished handover. If you did not choose to leave and have a year of unemployment insurance contributions, use it to [register and claim benefit](app://item/claim-unemployment-benefit) promptly.

    ## Afterwards: delete nothing yet

    If money is outstanding, put the papers in date order and [go to the labour inspectorate or to arbitration](app://item/recover-unpaid-wages) (劳动监察, 劳动仲裁). Both are free. Evidence keeps, but [claims expire](app://item/legal-claim-deadlines): you have 1 year from leaving to take unpaid wages to arbitration, and the clock on other claims, such as double pay, may start while you are still employed.

    If your login has already gone, do not give up. Bank and contribution records can be obtained without the company, and your own phone still holds messages. The employer has to justify a dismissal or pay cut. If you lack attendance records, try to show that it holds them.

    Most people never need the folder. If you do, you can lay the records on the table instead of arguing over whose memory is right.
  keywords: [employment records, paper trail, evidence against employer, new job checklist, leaving checklist, HR dispute, prepare for layoff, redundancy, proof of employment, pay stubs, timesheets, workers rights, first job]
