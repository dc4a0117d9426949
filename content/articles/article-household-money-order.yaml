order: 5
topic: money
icon: wallet-outline
itemIds:
  - keep-resident-health-insurance
  - compare-annualized-loan-rates
  - negotiate-debt-repayment
  - build-emergency-fund
  - insure-only-major-losses
  - medical-insurance-guaranteed-renewal
  - term-life-for-earners
  - weigh-early-mortgage-repayment
  - personal-pension-tax-check
  - broad-index-funds
  - choose-low-fee-funds
  - diversify-assets
  - reject-guaranteed-high-returns
links:
  - url: https://www.gov.cn/zhengce/zhengceku/2021-03/31/content_5597156.htm
    label:
      zh-Hans: 人民银行关于明示年化利率的公告（2021）
      en: Central bank notice on annualised rates, 2021 (in Chinese)
  - url: https://www.gov.cn/zhengce/content/202408/content_6965741.htm
    label:
      zh-Hans: 国办关于医保参保长效机制的意见（2024）
      en: State Council rules on continuous enrolment, 2024 (in Chinese)
zh-Hans:
  title: 先还债、先存钱还是先投资：家里的钱怎么排队
  body: |
    手里有了余钱，人们最先问的往往是买什么赚得多。更有用的问题是：下个月家里要是出点事，哪里会先撑不住？

    按这个思路，钱应该先去堵最可能拖垮你的缺口，最后才去追求收益。下面的顺序是常见的经验，不是研究算出的公式，但每一步都在保护后面的一步。

    ## 先保住医保，再清掉贵的债

    有一笔小钱可以插队。没有职工医保的家人，[居民医保](app://item/keep-resident-health-insurance)要按时续上。它一年几百元，错过了再交，至少有 3 个月看病报不了。

    然后列出所有欠款，[统一换算成年化利率](app://item/compare-annualized-loan-rates)。分 12 期、每期 0.6% 的手续费，年化约 13.8%；信用卡欠款若按日息万分之五计，不算利滚利，一年也有 18.25%。还掉这样的债，等于得到同样高而且确定的回报，没有哪种正经投资能作这个保证。每笔都按时还上当期必须还的数，多出来的钱集中对付利率最高的那笔。手边仍要留一点现金，否则冰箱一坏，又得去借。

    如果连每月该还的都凑不齐，后面的步骤先放下，[直接找银行或平台谈分期](app://item/negotiate-debt-repayment)。对方未必答应，但别借新还旧，也别花钱找中介代谈。利率低得多的房贷则不属于这一步，照常月供就好，要不要提前还留到最后再比。

    ## 再给自己买时间

    贵的债清完，把原来每月还债的钱接着存，直到[够家里过 3–6 个月](app://item/build-emergency-fund)。每月必要开销是 6000 元，目标就是 1.8 万到 3.6 万元；收入不稳或只有一人挣钱的，往多里存。这笔钱要随时能取，利息低不必心疼。它的用处是让你失业时能从容找工作，行情最差时不用卖东西。

    ## 存款扛不住的，交给保险

    几个月的生活费挡不住一场大病，也代替不了一个人往后二十年的收入。[保险只为这类损失而买](app://item/insure-only-major-losses)，可以和攒应急金同时办。多数家庭先看两样：条款里[写明保证续保的医疗险](app://item/medical-insurance-guaranteed-renewal)，以及给养家的人买的[定期寿险](app://item/term-life-for-earners)。碎屏、延误这类小损失，已经有应急金管了。

    ## 剩下的钱，看多久不用

    走到这里才真正有得选。近几年要付的学费、首付，留在稳妥好取的地方。更长久的闲钱有三个去处，各有代价：

    - [提前还房贷](app://item/weigh-early-mortgage-repayment)：省下的利息是确定的，但钱还进去就难再拿出来。没把握长期赚过房贷利率，它就是好选择，动手前查一下违约金。
    - [个人养老金](app://item/personal-pension-tax-check)：存时抵税，取时交 3%，通常锁到退休，买的产品也可能亏本。不交个税或税率只有 3% 的人，得不到税收上的好处。
    - [宽基指数基金](app://item/broad-index-funds)：有机会分享长期增长，也可能连亏几年，只放跌了也不必动用的钱。

    投资的涨跌你管不了，能管的是[费用](app://item/choose-low-fee-funds)和[分散](app://item/diversify-assets)。年费率高 1 个百分点，20 年后余额就少约 18%。算分散时记得把房子也算进去，许多家庭的身家其实早已押在一处。

    ## 谁想插队，就对谁多个心眼

    这样排队见效慢，所以[“保本又高息”](app://item/reject-guaranteed-high-returns)才格外诱人，它许诺的正是跳过前面所有步骤。正规的理财产品不允许这样保证，听到就可以走开。

    顺序也不是走完一遍就结束。添了孩子、换了工作、动用过应急金，就回到开头再看一次，把下一笔余钱放进最靠前的那个缺口。
  keywords: [家庭理财, 理财入门, 理财顺序, 资产配置, 工资怎么分配, 闲钱怎么办, 年终奖怎么用, 攒钱, 月光族, 财务规划, 小白理财, 先还哪笔, 存不下钱]
en:
  title: 'Repay, save or invest: what your money should do first'
  body: |
    People with money to spare tend to ask what will earn the most. A more useful question is what would give way first if something went wrong next month.

    On that view, money goes first to the gap most likely to sink you, and only last in search of returns. The order below is common practice rather than a research finding, but each step protects the next.

    ## Keep health cover, then clear expensive debt

    One small bill goes to the front. Anyone without employee cover should renew [resident health insurance](app://item/keep-resident-health-insurance) (居民医保) on time. It costs a few hundred yuan a year, and paying late means at least 3 months without reimbursement.

    Then list your debts and [convert each to an annualised rate](app://item/compare-annualized-loan-rates). A 0.6% fee on each of 12 instalments is really about 13.8% a year, and a card charging 0.05% a day costs 18.25% before compounding. Repaying such debt earns you that rate with certainty, which no honest investment can promise. Meet every required payment and put the surplus towards the highest rate. Keep a little cash, though, or a broken fridge will send you back to the lender.

    If you cannot meet even the required payments, leave the later steps and [negotiate with the lender](app://item/negotiate-debt-repayment). It may refuse, but do not borrow again or pay a middleman. A mortgage, being far cheaper, does not belong in this step. Pay it as usual for now.

    ## Buy yourself time

    Once that debt is gone, keep setting aside the same amount until you have [3–6 months of expenses](app://item/build-emergency-fund). If essentials cost ¥6,000 a month, aim for ¥18,000 to ¥36,000, and nearer the top with one earner or an uneven income. Keep it instantly available and do not mind the poor interest. Its job is to let you look for work calmly and avoid selling at the bottom of a market.

    ## Insure what savings cannot cover

    A few months' expenses will not pay for a grave illness or replace twenty years of earnings. [Insurance is for losses of that size](app://item/insure-only-major-losses), and you can arrange it while you save. Most families should look first at [medical cover with guaranteed renewal](app://item/medical-insurance-guaranteed-renewal) and [term life cover for the earners](app://item/term-life-for-earners). Your emergency fund already handles cracked screens and delayed flights.

    ## Sort the rest by when you need it

    Only now is there a real choice. School fees or a house deposit due within a few years belong somewhere safe and accessible. Longer-term money has three possible homes, each with a drawback:

    - [Repaying the mortgage early](app://item/weigh-early-mortgage-repayment) saves interest for certain, but the money is hard to get back. It makes sense unless you can reliably beat your mortgage rate. Check for penalties first.
    - A [personal pension](app://item/personal-pension-tax-check) (个人养老金) cuts tax now, is taxed at 3% on withdrawal and is usually locked until retirement. Its investments can lose money, and it saves no tax if your income tax rate is 3% or nil.
    - [Broad index funds](app://item/broad-index-funds) offer a share in long-term growth, but can lose money for years. Use only what you could leave alone through a fall.

    You cannot control markets, but you can control [fees](app://item/choose-low-fee-funds) and [how widely you spread your money](app://item/diversify-assets). An annual fee one percentage point higher leaves you about 18% worse off after 20 years. Count your home as well, since many families already have nearly everything in one asset.

    ## Distrust shortcuts

    All this is slow, which is why [a guaranteed high return](app://item/reject-guaranteed-high-returns) is so tempting: it offers to skip every step. Regulated investment products may not make that promise, so walk away.

    After a birth, a job change or a raid on the emergency fund, start again from the top and fill the earliest gap.
  keywords: [personal finance, money basics, financial planning, budgeting, asset allocation, spare cash, what to do with a bonus, pay off debt or invest, paycheck to paycheck, beginner investing, which debt first, rainy day fund, family finances]
