order: 1
topic: health
icon: stats-chart-outline
itemIds:
  - menopause-treatment-assessment
  - coffee-in-moderation
  - marriage-health-evidence
  - avoid-antioxidant-supplements
  - skip-glucosamine-for-knees
  - skip-whole-body-scans
  - smoker-lung-ct-screening
  - wear-seat-belts
  - meet-people-regularly
  - verify-chatbot-advice
links:
  - url: https://doi.org/10.1001/jama.288.3.321
    label:
      zh-Hans: 美国 WHI 激素治疗试验（2002）
      en: Women's Health Initiative trial, 2002
  - url: https://doi.org/10.1056/NEJMoa052771
    label:
      zh-Hans: GAIT 氨糖与软骨素试验（2006）
      en: GAIT trial of glucosamine and chondroitin, 2006
  - url: https://doi.org/10.1056/NEJMoa1102873
    label:
      zh-Hans: 美国国家肺癌筛查试验（2011）
      en: National Lung Screening Trial, 2011
zh-Hans:
  title: “风险降三成”是什么意思：读懂证据和数字
  body: |
    一条健康消息可以每个数字都没错，却让你做出错误的决定。分辨它不需要学统计，只需要在掏钱或害怕之前，问清标题省掉的几件事。

    ## 原来的风险有多大

    假设一种病每 100 人里有 10 人会得，降三成就是少 3 个人。如果每 1 万人里才有 10 人会得，降三成也是少 3 个人，只是得让 1 万人都照做。两种情况写成标题一模一样，对你的价值却差了一百倍。“三成”说的是相对风险，做决定要看的是人数。

    坏消息也一样。美国一项[更年期激素治疗](app://item/menopause-treatment-assessment)的试验里（参加者平均 63 岁），合用雌、孕激素的人乳腺癌多了约 26%；换个说法，是每 1 万人每年多 8 例。前一句让人只想拒绝，后一句才能拿到诊室里，连同中风、血栓等其他风险，和夜夜被潮热弄醒的苦处一起掂量。

    ## 是谁和谁在比

    [常喝咖啡的人](app://item/coffee-in-moderation)死亡率较低，[已婚的人](app://item/marriage-health-evidence)也是。可是喝不喝、结不结，都不是抽签决定的：心脏不好的人会少喝咖啡，体弱的人可能更难成家。这类观察研究看到的差别，有一部分也许早就存在。研究者可以扣除年龄、吸烟等因素的影响，却扣不掉没想到或没测到的。

    随机试验让运气来分组，绕开了这个难题，结果有时和直觉正相反。抗氧化能防癌，听上去顺理成章，真让男性吸烟者[补充 β 胡萝卜素](app://item/avoid-antioxidant-supplements)，肺癌反倒多了 18%。

    亲友的经验则连比较的对象都没有。在[氨糖治膝痛](app://item/skip-glucosamine-for-knees)的试验里，吃安慰剂的人也有六成觉得见好。他们若向你推荐那瓶胶囊，句句都是真心话。

    ## 数的是不是你在乎的事

    “查出更多”和“活得更久”是两回事。给没有症状的人做[全身扫描](app://item/skip-whole-body-scans)，一项研究中 86% 的人都查出了点什么，其中大多无害。检出率可以印在广告上，随后的复查和失眠要你自己承担。

    [老烟民的低剂量肺部 CT](app://item/smoker-lung-ct-screening) 同样常有误报，却值得做，因为试验数的是死亡：比起拍胸片，死于肺癌的人少了 20%。不过参加者全是重度吸烟的中老年人。所以还得追问一句：研究里的人像不像我？

    这个 20% 也没有看上去那么精确。论文同时给出了置信区间，约为 7% 到 27%，即真实的好处可能小得多，也可能更大一些。五万多人的试验尚且如此，只有几十人参加的“惊人发现”就更该等等看。

    ## 证据要多硬，看代价有多大

    并非事事都得等试验。[安全带](app://item/wear-seat-belts)的效果是从事故记录推算的，但好处很大，代价只有几秒钟。[定期见朋友](app://item/meet-people-regularly)能不能延寿还没有定论，即使不能，你也没损失什么。反过来，越贵、越伤身、越难反悔的事，越该要求可靠的证据，最好是几项研究得出同样的结论。

    下次看到让你心动或心慌的说法，试着把它补成一句完整的话：什么样的人，做了什么，和谁相比，多长时间里，每一千人中多了或少了几个。补不全，就先别照办。[AI 给的回答](app://item/verify-chatbot-advice)也要过这一关，它列的出处请亲手打开；正在吃的药，更不要因为一篇文章就停。
  keywords: [养生文章可信吗, 健康谣言, 辟谣, 伪科学, 研究表明, 专家说法矛盾, 相关不等于因果, 证据等级, 循证医学, 致癌是真的吗, 统计陷阱, 怎么看论文, 标题党]
en:
  title: 'What “30% lower risk” means: reading evidence and figures'
  body: |
    A health story can get every number right and still lead you to the wrong decision. You need no statistics to see through it, only the habit of asking for what the headline left out.

    ## How big was the risk to begin with?

    Suppose a disease strikes 10 people in 100. Cutting it by 30% spares three of them. If it strikes 10 in 10,000, the same cut also spares three, but 10,000 people have to take the trouble. The headlines are identical, and the value to you differs a hundredfold. The 30% describes relative risk; a decision needs a head count.

    Bad news works the same way. In a US trial of [menopausal hormone therapy](app://item/menopause-treatment-assessment) in women aged 63 on average, oestrogen plus progestogen raised breast cancer by about 26%. Put differently, that was 8 extra cases per 10,000 women a year. The first version only frightens. The second can be taken to a doctor and weighed, along with strokes, clots and other risks, against being woken by hot flushes every night.

    ## Who was compared with whom?

    [Coffee drinkers](app://item/coffee-in-moderation) have lower death rates, and so do [married people](app://item/marriage-health-evidence). But nobody drew lots for either. People with heart trouble drink less coffee, and frail people may be less likely to marry, so part of the gap in an observational study may have been there all along. Researchers can allow for age or smoking, but not for what they never measured.

    A randomised trial avoids the problem by letting chance form the groups, and the answer sometimes defies intuition. It sounded obvious that antioxidants would prevent cancer. When male smokers were actually given [beta-carotene supplements](app://item/avoid-antioxidant-supplements), they developed 18% more lung cancers.

    A friend's experience has no comparison group at all. In a trial of [glucosamine for knee pain](app://item/skip-glucosamine-for-knees), six in ten people taking a placebo felt better. Every one of them could have recommended those capsules in perfect good faith.

    ## Did they count what you care about?

    Finding more is not the same as living longer. In one study of [whole-body scans](app://item/skip-whole-body-scans) in people without symptoms, 86% had something flagged, most of it harmless. The detection rate goes on the advertisement, while the repeat tests and sleepless nights go to you.

    [Low-dose lung CT for heavy smokers](app://item/smoker-lung-ct-screening) also raises many false alarms, yet it is worth having, because the trial counted deaths: 20% fewer from lung cancer than with chest X-rays. Its participants were all older, heavy smokers, though, which prompts one more question. Were the people in the study like me?

    Nor is that 20% as exact as it looks. Its confidence interval ran from about 7% to 27%, so the true benefit could be much smaller or somewhat larger. If a trial of over 50,000 people leaves that much room, an astonishing finding in a few dozen can wait for confirmation.

    ## The higher the cost, the better the proof must be

    Not everything has to wait for a trial. The benefit of [seat belts](app://item/wear-seat-belts) is estimated from crash records, but it is large and costs you seconds. Whether [seeing friends regularly](app://item/meet-people-regularly) lengthens life is unsettled, and you lose nothing if it does not. The more expensive, invasive or irreversible a choice is, the more you should insist on sound evidence, ideally from several studies that agree.

    Next time a claim tempts or alarms you, try turning it into a full sentence: which people, doing what, compared with whom, for how long, with how many more or fewer cases per thousand. If you cannot, hold off. Put [a chatbot's answer](app://item/verify-chatbot-advice) to the same test and open its sources yourself. Above all, do not stop a prescribed medicine on the strength of an article.
  keywords: [health myths, misinformation, fact check, pseudoscience, studies show, conflicting advice, correlation and causation, levels of evidence, evidence-based medicine, does it cause cancer, misleading statistics, how to read a paper, clickbait]
