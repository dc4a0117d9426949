order: 40
itemIds: [skip-glucosamine-for-knees, menopause-treatment-assessment, fracture-calcium-myth]
zh-Hans:
  term: 安慰剂
  definition: 看起来和真药一样、却不含有效成分的药片或针剂，在试验里用来作比较。症状本来就时轻时重，人的期待也会改变感受，所以用了它的人常常也觉得好转。比如在氨糖的试验里，吃安慰剂的膝痛患者有六成说疼得轻了。一种药要明显胜过它才算有效，单凭“我吃了管用”说明不了问题。
  aliases: [安慰剂]
  keywords: [安慰剂效应, 心理作用, 心理暗示, 糖丸, 空白对照, 吃了感觉有用]
en:
  term: Placebo
  definition: A placebo is a pill or injection that looks like the real treatment but has no active ingredient, used for comparison in trials. Symptoms come and go, and expectation changes how they feel, so people given one often improve too. In a trial of glucosamine for knee pain, for example, six in ten of those on the placebo reported relief. A remedy has to do clearly better than that to count as effective, which is why “it worked for me” proves little.
  aliases: [placebo-controlled, placebo]
  keywords: [placebo effect, sugar pill, dummy pill, sham treatment, all in the mind, power of suggestion]
