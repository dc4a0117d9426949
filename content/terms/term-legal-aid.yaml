order: 32
itemIds: [apply-legal-aid]
zh-Hans:
  term: 法律援助
  definition: 国家为经济困难或符合其他法定条件的人免费提供律师等法律服务的制度。它主要管欠薪、赡养抚养、工伤和车祸索赔等事，也包括部分刑事案件的辩护，普通借贷和生意纠纷一般不在其中。比如农民工讨要工资，可以直接到法律援助中心申请，不用核查家里的经济状况。拿不准自己是否符合，先打 12348 问。
  aliases: [法律援助]
  keywords: [法援, 免费律师, 请不起律师, 没钱打官司, 法律咨询, 法律扶助, 公益律师, '12348']
en:
  term: Legal aid
  definition: Legal aid (法律援助) is the state's free legal help, including a lawyer, for people who cannot afford it or who qualify on other grounds. It mainly covers unpaid wages, family maintenance, injury claims from work or road accidents and some criminal defence, but generally not ordinary loans or business disputes. A migrant worker chasing wages, for example, can apply at a legal aid centre with no means test. Call 12348 to ask whether you qualify.
  aliases: [legal aid]
  keywords: [free lawyer, pro bono, public defender, can't afford a solicitor, free attorney, legal advice hotline, '12348']
