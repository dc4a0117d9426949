order: 57
theme: health
icon: sparkles-outline
itemIds: [body-image-before-surgery, verify-cosmetic-clinic-license, facial-filler-risk-areas, supervised-teeth-straightening, dental-implant-package-price, brush-and-floss-daily, verify-whitening-cream-registration, hormones-only-by-prescription]
zh-Hans:
  title: 想做医美、整牙或种牙
  intro: 这些项目都等得起，别被限时优惠催着交定金，先查机构的医疗许可和动手那位医生的注册信息，再要一份逐项写明的报价。证照齐全也不等于没风险，鼻子、眉心、额头和法令纹的填充针就可能致盲。要是对长相的苦恼已经让你不愿上班、见人，先约心理科。
  keywords: [整容, 整形, 微整, 玻尿酸, 水光针, 割双眼皮, 隆鼻, 美容院打针, 美白祛斑, 容貌焦虑, 牙齿矫正, 隐形牙套, 箍牙, 植牙]
en:
  title: I'm considering cosmetic or dental work
  intro: None of this is so urgent that a special offer should hurry you into a deposit, so first check the clinic's medical licence and the registration of the doctor who will treat you, and get an itemised quote. A licence does not remove the risks, and filler in the nose, frown lines, forehead or smile lines can cause blindness. If distress about your looks keeps you from work or company, see a mental health doctor first.
  keywords: [plastic surgery, aesthetic clinic, nose job, eyelid surgery, Botox, hyaluronic acid, salon injections, skin whitening, hate my looks, body dysmorphia, braces, clear aligners, orthodontist, tooth implant cost]
