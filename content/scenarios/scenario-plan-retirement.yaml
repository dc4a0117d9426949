order: 80
theme: money
icon: hourglass-outline
itemIds: [save-for-long-life, handle-social-insurance-gaps, self-paid-pension-contributions, personal-pension-tax-check, annual-tax-reconciliation, broad-index-funds, appoint-future-guardian]
zh-Hans:
  title: 想早点为养老做打算
  intro: 先查养老保险累计缴了多少年，中间断过不会清零。职工按月领养老金目前要缴满 15 年，2030 年起逐步提到 20 年。
  keywords: [退休, 退休金, 养老金能领多少, 社保交多少年, 社保断缴, 自己交社保划算吗, 延迟退休, 个人养老金要不要开, 养老钱, 老了怎么办, 丁克养老, 没孩子养老, 退休规划, 提前退休]
en:
  title: I want to plan for retirement
  intro: First find out how many years of pension contributions you have, as a gap does not reset the count. Employees now need 15 years for a monthly pension, rising gradually to 20 from 2030.
  keywords: [state pension, social security, how much to retire, nest egg, old age, contribution years, missed contributions, private pension, retirement age, retire early, tax relief, growing old without children, voluntary contributions]
