order: 3
topic: health
icon: calendar-outline
itemIds:
  - choose-evidence-based-screening
  - hepatitis-b-test-vaccine
  - hpv-vaccine
  - check-blood-pressure
  - check-blood-lipids
  - cervical-cancer-screening
  - blood-sugar-screening
  - helicobacter-test-and-treat
  - breast-cancer-screening
  - colorectal-cancer-screening
  - gastroscopy-for-high-risk
  - smoker-lung-ct-screening
  - shingles-vaccine
  - annual-flu-vaccine
  - pneumococcal-vaccine
  - bone-density-scan
  - skip-whole-body-scans
links:
  - url: https://doi.org/10.1002/14651858.CD009009.pub3
    label:
      zh-Hans: Cochrane 常规体检综述（2019）
      en: Cochrane review of general health checks, 2019
  - url: https://www.nhc.gov.cn/ewebeditor/uploadfile/2017/04/20170417104506514.pdf
    label:
      zh-Hans: 《国家基本公共卫生服务规范（第三版）》
      en: National basic public health service standards (in Chinese)
zh-Hans:
  title: 从二十岁到七十岁：筛查和疫苗时间表
  body: |
    体检套餐按价钱分档，疾病却是按年龄和风险来的。真正值得做的项目不多，年轻时打个底，此后每过几年添一两样就行。

    一项检查要排进日程，得是这种病在你这个岁数已不罕见，而且早发现能改变结局。不加挑选地多查并不划算：二十多万人参加的试验里，[常规的全面体检](app://item/choose-evidence-based-screening)没有降低死亡率。下面的年龄只适用于没有症状的人。摸到肿块、便血、吞咽发噎，几岁都该直接看病；近亲得过癌症的，请医生看看是否要提前。

    ## 二十多岁：先堵住源头

    这个阶段癌症很少，能做的是防住几十年后可能致癌的病毒。验一次[乙肝两对半](app://item/hepatitis-b-test-vaccine)，由医生结合接种记录判断是否需要补针或看肝病科。女性还没打 [HPV 疫苗](app://item/hpv-vaccine)的尽早补，最佳年龄虽是 9–14 岁，现在打仍有用。

    同时记下两个起点：[血压](app://item/check-blood-pressure)和[血脂](app://item/check-blood-lipids)。它们升高时人没有感觉，只能靠量。血脂正常的，2–5 年后再验。

    ## 三十多岁：开始有固定的周期

    - 30 岁起，女性做[宫颈癌筛查](app://item/cervical-cancer-screening)，HPV 检测阴性就 5 年一次，直到 65 岁，打过疫苗也照查。
    - 35 岁起，体重指数达到 24 的人加查[血糖](app://item/blood-sugar-screening)，正常则 3 年一次。

    没查过[幽门螺杆菌](app://item/helicobacter-test-and-treat)的，可以补一次呼气试验，阳性就请医生治疗。除菌能降低日后的胃癌风险，不过证据来自胃癌高发区，低发区的人获益小得多。

    间隔一长就容易忘，所以拿到报告的当天，就把下一次写进日历。

    ## 四五十岁：癌症筛查成为重点

    这往往是最忙的年纪，要添的项目偏偏最多。血脂从 40 岁起改成每年验，另有两项只看年龄和性别：

    - 女性 40–74 岁，每两年拍一次[乳腺钼靶](app://item/breast-cancer-screening)；国内指南是从 45 岁起，1–2 年一次。
    - 45–50 岁起，男女都[查肠癌](app://item/colorectal-cancer-screening)：每 1–2 年验大便隐血，或者做肠镜，正常可隔 10 年。论减少死亡，验大便的证据更充分。

    还有两项只给高危的人，不必因为同事做了就跟着做：

    - 45–74 岁，有家族史、感染过幽门螺杆菌、吸烟或住在高发区等情况的，一般 5 年做一次[胃镜](app://item/gastroscopy-for-high-risk)，但效果有多大还有争议。
    - 55–74 岁，烟量累计相当于每天一包抽 30 年，且仍在抽或戒烟不超过 15 年的，每年做[低剂量肺部 CT](app://item/smoker-lung-ct-screening)。

    满 50 岁还可以考虑[重组带状疱疹疫苗](app://item/shingles-vaccine)。两针要 3000–4000 元，预算有限时排在上述筛查之后。

    ## 六七十岁：防感染，防骨折

    一场肺炎或一次髋部骨折，就可能让人从此需要照顾。每年秋天打[流感疫苗](app://item/annual-flu-vaccine)，它对心血管病患者的好处最确定，他们不必等到这个年纪。满 65 岁，去社区问[肺炎球菌疫苗](app://item/pneumococcal-vaccine)（只防部分肺炎）和每年的免费体检。女性此时测一次[骨密度](app://item/bone-density-scan)，绝经后骨折风险高的要提前；男性可以到 70 岁时和医生商量。

    这张表也有终点。几项癌症筛查的建议只写到 65 岁或 74 岁，此后是否继续，要结合以往的结果和身体状况由医生判断。给父母安排体检时，带齐旧报告比升级套餐更有用。

    ## 查完以后

    错过了起点，从现在接上即可，不用买一次[全身扫描或肿瘤标志物套餐](app://item/skip-whole-body-scans)来“补课”，那带来的多是虚惊。更要紧的是把异常结果追到底：大便隐血阳性就去做进一步检查，血压高就去治。报告本身不防病，起作用的是你读完之后做的事。
  keywords: [体检查什么, 体检项目怎么选, 体检套餐, 父母体检, 30岁体检, 40岁体检, 50岁体检, 防癌体检, 早筛, 成人疫苗, 多久体检一次, 健检, 身体检查, 验身]
en:
  title: 'From twenty to seventy: a screening and vaccine timetable'
  body: |
    Check-up packages are graded by price, but disease arrives by age and risk. Few tests are really worth having, so set a baseline when you are young and add one or two as the years pass.

    A test earns its place when the disease is no longer rare at your age and finding it early changes the outcome. In trials with over 200,000 people, [general health checks](app://item/choose-evidence-based-screening) did not lower death rates. The ages below are for people without symptoms. A lump, blood in the stool or trouble swallowing needs a doctor at any age, and cancer in a close relative may mean starting sooner.

    ## Your twenties: deal with causes

    Cancer is rare at this age, but you can guard against viruses that cause it decades later. Have a [hepatitis B panel](app://item/hepatitis-b-test-vaccine) (乙肝两对半) and let a doctor decide whether you need vaccination or a liver clinic. Women who missed the [HPV vaccine](app://item/hpv-vaccine) at the ideal age of 9–14 still gain from catching up.

    Record two baselines as well: [blood pressure](app://item/check-blood-pressure) and [cholesterol](app://item/check-blood-lipids). You cannot feel either one rising. If your cholesterol is normal, repeat it in 2–5 years.

    ## Your thirties: the cycles begin

    - From 30 to 65, women need [cervical screening](app://item/cervical-cancer-screening), vaccinated or not. Repeat a negative HPV test after 5 years.
    - From 35, anyone with a BMI of 24 or more adds a [blood sugar test](app://item/blood-sugar-screening), every 3 years if normal.

    If you have never had a [breath test for H. pylori](app://item/helicobacter-test-and-treat), consider one. Treating the infection lowers stomach cancer risk, though the gain is much smaller where that cancer is uncommon.

    When each result arrives, put the next date in your calendar.

    ## Your forties and fifties: cancer screening

    The busiest years bring the most additions. Cholesterol becomes a yearly test at 40, and two others depend only on age and sex:

    - Women aged 40–74 have a [mammogram](app://item/breast-cancer-screening) every two years. China's guideline says every 1–2 years from 45.
    - Everyone starts [bowel screening](app://item/colorectal-cancer-screening) at 45–50, with a stool test every 1–2 years or a colonoscopy every 10 if clear. Stool tests have the stronger evidence for saving lives.

    Two more are only for people at high risk, whatever your colleagues are having:

    - A [gastroscopy](app://item/gastroscopy-for-high-risk), usually every 5 years at 45–74, if you have a risk factor such as family history, H. pylori infection, smoking or living in a high-incidence area. How much it helps is disputed.
    - A yearly [low-dose lung CT](app://item/smoker-lung-ct-screening) at 55–74, if you have smoked the equivalent of a pack a day for 30 years and still smoke or stopped within the last 15.

    From 50, consider the [recombinant shingles vaccine](app://item/shingles-vaccine) too. Its two doses cost ¥3,000–4,000, so on a tight budget the screening comes first.

    ## Your sixties and seventies: infections and fractures

    One bout of pneumonia or a broken hip can end someone's independence. Have a [flu jab](app://item/annual-flu-vaccine) each autumn, starting younger with cardiovascular disease, where its benefit is clearest. At 65, ask your community clinic about the [pneumococcal vaccine](app://item/pneumococcal-vaccine), which prevents only some pneumonia, and the free annual check. Women should have a [bone density scan](app://item/bone-density-scan) then, or sooner after menopause if at high fracture risk. Men can discuss one at 70.

    The timetable also ends. Several cancer screenings stop at 65 or 74, after which a doctor should weigh past results and general health. When booking for a parent, bringing the old reports helps more than upgrading the package.

    ## After the test

    If you missed a starting age, simply join in now. Making up for it with a [whole-body scan or tumour marker panel](app://item/skip-whole-body-scans) mostly buys false alarms. It matters far more to follow up what you find, by investigating a positive stool test or treating high blood pressure. A report prevents nothing until you act on it.
  keywords: [which tests do I need, annual physical, health check, checkup by age, medical exam, tests at 40, tests at 50, checkup for parents, early detection, adult immunisation, immunization schedule, preventive care, health MOT]
