order: 2
topic: safety
icon: home-outline
itemIds:
  - smoke-and-co-alarms
  - escape-building-fire
  - charge-ebike-outdoors
  - locks-and-sensor-lights
  - replace-gas-hoses
  - home-fire-kit
  - gas-leak-first-steps
  - install-window-guards
  - discard-expired-medicine
  - prevent-falls-at-home
  - basic-disaster-supplies
  - power-outage-heating-safety
links:
  - url: https://www.mem.gov.cn/kp/shaq/202011/t20201129_372149.shtml
    label:
      zh-Hans: 应急管理部家庭应急物资清单
      en: National household emergency supplies list (in Chinese)
  - url: https://www.gov.cn/gongbao/content/2010/content_1758214.htm
    label:
      zh-Hans: 《城镇燃气管理条例》第二十、二十七至二十九条
      en: Urban Gas Regulations, articles 20 and 27–29 (in Chinese)
  - url: https://doi.org/10.1002/14651858.CD007146.pub3
    label:
      zh-Hans: Cochrane 防跌倒措施综述（2012）
      en: Cochrane review of fall prevention, 2012
zh-Hans:
  title: 一个周末，把家里逐间查一遍
  body: |
    家里的隐患难发现，是因为你天天看见它们，而它们至今没出过事。这个周末换几种眼光走一遍：周六只看、只记，周日再买、再装。

    ## 卧室：假设现在是凌晨三点

    躺到床上，关好门，想想厨房此刻冒烟的话，有什么会叫醒你。答案若是“没有”，清单第一行就写[烟雾报警器](app://item/smoke-and-co-alarms)，一只 30–100 元。家里烧燃气或煤的，再加一只一氧化碳报警器，两者不能互相代替。它们排在所有装备前面，因为人不醒，别的东西都用不上。

    ## 门口和楼道：真的走一次

    从床边出发，不坐电梯，一直走到楼外。钥匙摸黑找得到吗？鞋柜、纸箱挡不挡路？另一个出口在哪儿？边走边和家人讲[起火时怎么判断](app://item/escape-building-fire)：门烫手或门缝进烟就别开，楼梯里灌满浓烟就退回屋内，堵住门缝打 119。

    这条路上如果停着自家的电动车，或者客厅里正充着它的电池，不用等周日，现在就[挪到楼外](app://item/charge-ebike-outdoors)。回来时在门外站一会儿，看看[门锁、窗锁和感应灯](app://item/locks-and-sensor-lights)缺哪样。添什么都有个前提：里面的人仍然能很快出来。

    ## 厨房：看平时不看的背面

    打开灶台下的柜门，找到[燃气软管和灶具的使用年限](app://item/replace-gas-hoses)，到期或老化的记下来。管道和气表不要自己动，那是燃气公司的活，顺手把抢修电话存进手机。

    再站到炒菜的位置，试试锅盖是否伸手可及。油锅起火，先关火、盖上锅盖，绝不能泼水。[灭火器和逃生面罩](app://item/home-fire-kit)也该有，但要拆开说明书读一遍；它们只帮你对付小火和撤离，不是留下来硬拼的理由。

    离开厨房前，让每个大人都指一下燃气总阀在哪儿，再说一遍[闻到燃气味怎么办](app://item/gas-leak-first-steps)：关阀、开窗、出门，走远了再打电话，气味很浓就直接撤。人的第一反应常是开灯、开油烟机，而这时任何电器开关都不能碰。

    ## 客厅和阳台：蹲到孩子的高度

    蹲下来看，窗边的沙发是台阶，茶几上的药片像糖果。纱窗承受不住一个孩子，所以把能攀爬的家具搬开，数一数需要几副[限位器或护栏](app://item/install-window-guards)，低楼层也算上。接着[清理药箱](app://item/discard-expired-medicine)，过期的送去有害垃圾桶，留下的连同原包装收到孩子够不着的地方。

    ## 卫生间：按老人的步子走

    等天黑后，沿着父母起夜的路线慢慢走，留意哪里看不清、哪里脚下滑、哪里会不自觉地扶墙。这几处就是该放[夜灯、防滑垫和扶手](app://item/prevent-falls-at-home)的位置。试验中，经过上门评估和改造的家庭，老人跌倒约少两成。

    ## 周日：装好，再试一遍

    出门采购前翻一下储物柜，按全家[撑过 3 天](app://item/basic-disaster-supplies)补齐水、干粮和手电就够了。柜里若有木炭或发电机，告诉每个人：[停电再冷也不能在屋里或车库里用](app://item/power-outage-heating-safety)，开着窗也不行。

    时间或预算不够，就先办出事后来不及补救的：报警器、燃气、电动车电池和孩子够得到的窗户。买回来的东西当天装上，让一个人按报警器的测试键，另一个人在关着门的卧室里听。最后在日历里约好明年的这个周末，换电池、查日期。下个周末，可以带着同一张清单去父母家。
  keywords: [居家安全, 安全隐患排查, 家庭安全清单, 家里防火, 消防自查, 新家入住检查, 儿童防护, 适老化改造, 煤气安全, 瓦斯, 家居安全, 应急包, 住警器]
en:
  title: A room-by-room safety check in one weekend
  body: |
    Hazards at home are hard to spot because you see them daily and nothing has gone wrong yet. Spend Saturday looking with fresh eyes and taking notes, and leave the buying and fitting for Sunday.

    ## The bedroom: pretend it is 3 am

    Lie on the bed with the door shut and ask what would wake you if the kitchen were filling with smoke. If nothing would, start your list with a [smoke alarm](app://item/smoke-and-co-alarms), at ¥30–100. Add a separate carbon monoxide alarm if you burn gas or coal. These come first because no other equipment helps someone who is still asleep.

    ## The door and stairs: walk the route

    Go from your bed to the street without using the lift. Could you find the keys in the dark? Do boxes block the way? Where is the second exit? As you go, talk the family through [the decisions in a fire](app://item/escape-building-fire): keep a door shut if it is hot or leaking smoke, and if the stairs are thick with smoke, go back in, seal the gaps and call 119.

    If your e-bike stands along that route, or its battery is charging in the living room, [move it outdoors](app://item/charge-ebike-outdoors) now. On your way back, check for [door locks, window locks and a sensor light](app://item/locks-and-sensor-lights). Whatever you add, the people inside must still be able to get out quickly.

    ## The kitchen: look behind things

    Open the cupboard under the hob and find the [service life of the gas hose and cooker](app://item/replace-gas-hoses). Note anything expired or perished. Leave the pipes and meter to the gas company, and save its emergency number.

    Then stand where you cook and see whether a lid is within reach. For burning oil, turn off the heat and cover the pan, and never use water. An [extinguisher and escape masks](app://item/home-fire-kit) are worth having once you have read the instructions, but they are for small fires and getting out, not a reason to stay.

    Have every adult point to the main gas valve and say [what to do on smelling gas](app://item/gas-leak-first-steps): shut the valve, open windows, leave and phone from a safe distance. If the smell is strong, just leave. Touch no electrical switch, not even the light or extractor fan.

    ## The living room and balcony: crouch

    From a child's height, the sofa under the window is a staircase and the tablets on the table are sweets. An insect screen will not hold a child, so move climbable furniture and count the [restrictors or guards](app://item/install-window-guards) you need, even on a low floor. Next, [clear out the medicine box](app://item/discard-expired-medicine). Expired drugs go in the hazardous waste bin (有害垃圾), and the rest stay in their packaging, out of reach.

    ## The bathroom: slow down

    After dark, follow the path an older parent would take to the toilet. Notice where you cannot see, where your foot slides and where your hand goes to the wall. Those are the places for [night lights, non-slip mats and grab rails](app://item/prevent-falls-at-home). In trials, having a home assessed and adapted cut falls by about a fifth.

    ## Sunday: fit it and test it

    Before shopping, check the store cupboard for a torch and enough water and food to [last 3 days](app://item/basic-disaster-supplies). If you own charcoal or a generator, tell everyone that [neither is ever used indoors or in a garage](app://item/power-outage-heating-safety), even with the windows open.

    If time or money runs short, start with what allows no second chance: alarms, gas, e-bike batteries and windows a child can reach. Fit everything the day you buy it, then have one person press each alarm's test button while another listens from the closed bedroom. Book the same weekend next year for batteries and expiry dates. Next weekend, take the list to your parents' home.
  keywords: [home safety checklist, household hazards, fire prevention, home inspection, new flat, apartment safety, childproofing, babyproofing, ageing in place, gas safety, emergency kit, smoke detector, safety audit]
