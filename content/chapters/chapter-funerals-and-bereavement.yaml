order: 31
topic: family
icon: flower-outline
itemIds:
  - first-steps-after-death
  - obtain-death-certificate
  - request-timely-autopsy
  - company-in-early-grief
  - arrange-funeral-home-transport
  - check-funeral-charges
  - verify-funeral-agents
  - tell-children-about-death
  - cancel-deceased-hukou
  - inherited-debt-limits
  - claim-deceased-benefits
  - inherit-without-notarization
  - manage-deceased-accounts
  - support-after-losing-spouse
  - help-after-traumatic-loss
  - recognize-prolonged-grief
zh-Hans:
  title: 后事、继承与哀伤
en:
  title: Funerals, estates and grief
