order: 26
itemIds: [maintain-healthy-weight, blood-sugar-screening, avoid-crash-diets]
zh-Hans:
  term: 体重指数（BMI）
  definition: 粗略衡量胖瘦的数字，等于体重（公斤）除以身高（米）的平方。比如身高 1.70 米、体重 65 公斤，算出来约是 22.5。按中国的成人标准，达到 24 为超重，达到 28 为肥胖。它分不清肌肉和脂肪，这些界线也不能用在儿童和孕妇身上。
  aliases: [体重指数, BMI]
  keywords: [身体质量指数, 体质指数, 标准体重, 我算胖吗, 身高体重比, 多少斤正常, 肥胖标准]
en:
  term: Body mass index (BMI)
  definition: BMI is a rough measure of weight for height, found by dividing your weight in kilograms by the square of your height in metres. Someone who is 1.70 m tall and weighs 65 kg, for example, has a BMI of about 22.5. China's adult standard counts 24 and above as overweight, and 28 and above as obese. The figure cannot tell muscle from fat, and these cut-offs do not apply to children or in pregnancy.
  aliases: [body mass index, BMI]
  keywords: [ideal weight, am I overweight, healthy weight range, obesity, height weight chart, weight calculator]
