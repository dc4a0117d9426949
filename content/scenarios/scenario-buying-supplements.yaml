order: 52
theme: health
icon: pricetag-outline
itemIds: [skip-costly-tonics, avoid-antioxidant-supplements, skip-routine-multivitamins, skip-routine-fish-oil, skip-unneeded-vitamin-d, skip-routine-probiotics, skip-detox-products, fracture-calcium-myth, avoid-anabolic-steroids, skip-organic-premium]
zh-Hans:
  title: 保健品到底值不值得买
  intro: 三餐正常的成年人多半不用买：复合维生素、鱼油和维生素 D 在大型试验里都没让人更长寿。孕妇、婴幼儿和查出缺乏的人，照医嘱补。
  keywords: [智商税, 营养品, 补品, 补剂, 维他命, 健康食品, 深海鱼油, 益生菌, 钙片, 酵素, 燕窝阿胶, 提高免疫力, 养生, 给爸妈买什么]
en:
  title: Are these supplements worth buying?
  intro: Most adults who eat normally can skip them, as multivitamins, fish oil and vitamin D did not lengthen life in large trials. In pregnancy, infancy or a diagnosed deficiency, take what the doctor advises.
  keywords: [do vitamins work, waste of money, health products, tonics, omega-3, cod liver oil, probiotics, calcium tablets, detox, antioxidants, immune booster, anti-ageing pills, wellness, gift for parents]
