import { defineStrings } from '../defineStrings';

export const chapters = defineStrings({
  en: {
    summary: '{{chapterCount}} chapters · {{itemCount}} tips',
    articles: 'Articles',
    articleCount_one: '{{count}} article',
    articleCount_other: '{{count}} articles',
    glossary: 'Glossary',
    termCount_one: '{{count}} term',
    termCount_other: '{{count}} terms',
  },
  'zh-Hans': {
    summary: '{{chapterCount}} 章 · {{itemCount}} 条建议',
    articles: '专题文章',
    articleCount_one: '{{count}} 篇',
    articleCount_other: '{{count}} 篇',
    glossary: '术语表',
    termCount_one: '{{count}} 条',
    termCount_other: '{{count}} 条',
  },
  'zh-Hant': {
    summary: '{{chapterCount}} 章 · {{itemCount}} 條建議',
    articles: '專題文章',
    articleCount_one: '{{count}} 篇',
    articleCount_other: '{{count}} 篇',
    glossary: '術語表',
    termCount_one: '{{count}} 條',
    termCount_other: '{{count}} 條',
  },
});
