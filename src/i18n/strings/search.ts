import { defineStrings } from '../defineStrings';

export const search = defineStrings({
  en: {
    noMatches: 'No matches',
  },
  'zh-Hans': {
    noMatches: '没有找到相关内容',
  },
  'zh-Hant': {
    noMatches: '沒有找到相關內容',
  },
});
