order: 34
theme: safety
icon: trail-sign-outline
itemIds: [ascend-altitude-slowly, stay-put-when-lost, escape-flash-flood, shelter-from-lightning, hypothermia-first-aid, boil-outdoor-water, avoid-wild-mushrooms, back-away-from-wildlife, snakebite-first-aid, remove-tick-safely]
schedule:
  anchorLabel: { zh-Hans: 出发的日子, en: The day you set off }
  offsets:
    - { itemId: ascend-altitude-slowly, offsetDays: -21 }
    - { itemId: boil-outdoor-water, offsetDays: -10 }
    - { itemId: stay-put-when-lost, offsetDays: -7 }
    - { itemId: back-away-from-wildlife, offsetDays: -3 }
    - { itemId: hypothermia-first-aid, offsetDays: -2 }
    - { itemId: escape-flash-flood, offsetDays: -1 }
    - { itemId: shelter-from-lightning, offsetDays: -1 }
zh-Hans:
  title: 要去徒步、露营或上高原
  intro: 出发前把路线和归期告诉亲友，查好天气，别在河滩扎营。上高原要慢，有人走路打晃、犯糊涂或歇着也喘，马上带他下撤。
  keywords: [爬山, 登山, 行山, 户外, 野营, 驴友, 高反, 高山症, 去西藏, 川西自驾, 无人区, 沙漠穿越, 溯溪, 遇到野猪]
en:
  title: I'm going hiking, camping or to altitude
  intro: Tell someone your route and return date, check the forecast and camp away from riverbeds. Gain altitude slowly, and descend at once with anyone who is staggering, confused or breathless at rest.
  keywords: [trekking, backpacking, hillwalking, mountain climbing, wild camping, outdoor trip, mountain sickness, AMS, Tibet trip, desert crossing, wilderness, river tracing, bears, wild boar]
