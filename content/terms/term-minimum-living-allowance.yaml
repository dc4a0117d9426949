order: 17
itemIds: [apply-minimum-living-allowance, apply-temporary-relief]
zh-Hans:
  term: 低保
  definition: 全称最低生活保障，是政府按月发给困难家庭的生活费。条件是全家人均收入低于当地标准，财产也不超过限额，向户籍地的街道办或乡镇政府申请。金额按差额补足或分档确定。假如当地标准是每月 800 元，一家三口人均收入 500 元，按差额算，全家每月可领 900 元。
  aliases: [低保]
  keywords: [最低生活保障, 低保户, 吃低保, 困难补助, 社会救助, 低收入户, 综援, 救济金]
en:
  term: Minimum living allowance (dibao)
  definition: Dibao (低保) is a monthly government payment to households whose income per person is below the local line and whose assets are within local limits. You apply to the subdistrict office or township government where your household is registered. It either makes up the shortfall or is paid in bands. If the line were ¥800 a month and a family of three had ¥500 each, for example, making up the shortfall would give them ¥900 a month in all.
  aliases: [minimum living allowance, allowance (低保)]
  keywords: [welfare, income support, low income benefits, social assistance, poverty line, subsistence allowance, means test]
