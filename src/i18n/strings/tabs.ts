import { defineStrings } from '../defineStrings';

export const tabs = defineStrings({
  en: {
    home: 'Home',
    chapters: 'Chapters',
    scenarios: 'Scenarios',
    myList: 'My list',
  },
  'zh-Hans': {
    home: '首页',
    chapters: '章节',
    scenarios: '场景',
    myList: '清单',
  },
  'zh-Hant': {
    home: '首頁',
    chapters: '章節',
    scenarios: '情境',
    myList: '清單',
  },
});
