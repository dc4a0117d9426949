order: 95
theme: work
icon: book-outline
itemIds: [space-study-sessions, study-by-self-testing, replace-passive-rereading, ignore-learning-styles, mix-practice-problems, get-enough-sleep, no-exam-cheating]
schedule:
  anchorLabel: { zh-Hans: 考试日期, en: Your exam date }
  offsets:
    - { itemId: space-study-sessions, offsetDays: -60 }
    - { itemId: study-by-self-testing, offsetDays: -59 }
    - { itemId: replace-passive-rereading, offsetDays: -45 }
    - { itemId: mix-practice-problems, offsetDays: -30 }
    - { itemId: get-enough-sleep, offsetDays: -14 }
    - { itemId: no-exam-cheating, offsetDays: -7 }
zh-Hans:
  title: 在备考，总是记不住
  intro: 看着眼熟，不等于考场上想得起来。学完一节就合上书写出要点，对过答案，隔几天再考自己一次。
  keywords: [背了就忘, 怎么背书, 学习方法, 复习计划, 提高记忆力, 背单词, 刷题, 考研复习, 考公复习, 期末考试, 临时抱佛脚, 学习效率低, 遗忘曲线, 温书]
en:
  title: I'm revising and nothing sticks
  intro: Recognising a page is not the same as recalling it in the exam. Close the book after each section, write down the main points, check them, and test yourself again a few days later.
  keywords: [exam prep, how to study, revision timetable, study plan, memorise, memorize, forget what I read, cramming, flashcards, spaced repetition, active recall, past papers, finals, test tomorrow]
