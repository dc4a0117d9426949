import { defineStrings } from '../defineStrings';

export const share = defineStrings({
  en: {
    title: 'Share image',
  },
  'zh-Hans': {
    title: '分享图片',
  },
  'zh-Hant': {
    title: '分享圖片',
  },
});
