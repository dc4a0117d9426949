order: 31
theme: safety
icon: home-outline
itemIds: [charge-ebike-outdoors, smoke-and-co-alarms, replace-gas-hoses, install-window-guards, home-fire-kit, discard-expired-medicine, locks-and-sensor-lights, never-throw-from-windows]
zh-Hans:
  title: 给家里做一次安全检查
  intro: 先查夜里会要命的三处：屋内和楼道有没有电动车电池，烟雾报警器按下去响不响，燃气软管过没过期。有小孩的，接着看窗户和药箱。隐患清掉以后，再添灭火器、换门锁。
  keywords: [居家安全, 安全隐患, 消防安全, 防火, 烟感, 住警器, 煤气管老化, 瓦斯管, 电瓶车充电, 防盗, 防小偷, 独居安全, 家里要备什么, 高空抛物]
en:
  title: I want to check my home for hazards
  intro: "Begin with three things that can kill while you sleep: an e-bike battery indoors or on the landing, a smoke alarm that does not sound, and a gas hose past its date. If you have children, look at the windows and the medicine cupboard next. Buy extinguishers and better locks once the hazards are gone."
  keywords: [home safety checklist, fire prevention, smoke detector, CO detector, old gas pipe, scooter charging, lithium battery, burglary, break-in, home security, living alone, apartment safety, fire blanket, safety inspection]
