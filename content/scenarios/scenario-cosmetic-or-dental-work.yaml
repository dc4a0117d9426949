order: 57
theme: health
icon: sparkles-outline
itemIds: [body-image-before-surgery, verify-cosmetic-clinic-license, facial-filler-risk-areas, supervised-teeth-straightening, dental-implant-package-price, brush-and-floss-daily, verify-whitening-cream-registration, hormones-only-by-prescription]
zh-Hans:
  title: 想做医美、整牙或种牙
  intro: 交定金前，先查机构和医生的资质，再要一份分项报价。证照齐全也有风险：在鼻子、眉心、额头和法令纹打填充针可能致盲。
  keywords: [整容, 整形, 微整, 玻尿酸, 水光针, 割双眼皮, 隆鼻, 美容院打针, 美白祛斑, 容貌焦虑, 牙齿矫正, 隐形牙套, 箍牙, 植牙]
en:
  title: I'm considering cosmetic or dental work
  intro: Before paying a deposit, check that the clinic and doctor are licensed and get an itemised quote. Even then, filler in the nose, frown lines, forehead or smile lines can cause blindness.
  keywords: [plastic surgery, aesthetic clinic, nose job, eyelid surgery, Botox, hyaluronic acid, salon injections, skin whitening, hate my looks, body dysmorphia, braces, clear aligners, orthodontist, tooth implant cost]
