order: 31
theme: safety
icon: home-outline
itemIds: [charge-ebike-outdoors, smoke-and-co-alarms, replace-gas-hoses, install-window-guards, home-fire-kit, discard-expired-medicine, locks-and-sensor-lights, never-throw-from-windows]
zh-Hans:
  title: 给家里做一次安全检查
  intro: 先查三处：屋里或楼道有没有电动车和电池，烟雾报警器响不响，燃气软管过没过期。有小孩的，再看窗户和药箱。
  keywords: [居家安全, 安全隐患, 消防安全, 防火, 烟感, 住警器, 煤气管老化, 瓦斯管, 电瓶车充电, 防盗, 防小偷, 独居安全, 家里要备什么, 高空抛物, 灭火器]
en:
  title: I want to check my home for hazards
  intro: Look first for an e-bike or its battery indoors or on the landing, a smoke alarm that does not sound and an out-of-date gas hose. If you have children, check windows and medicines next.
  keywords: [home safety checklist, fire prevention, smoke detector, CO detector, old gas pipe, scooter charging, lithium battery, burglary, break-in, home security, living alone, apartment safety, fire blanket, safety inspection, fire extinguisher]
