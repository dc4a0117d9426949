import { defineStrings } from '../defineStrings';

export const onboarding = defineStrings({
  en: {
    tagline: 'Know what to do next. Practical advice with its sources, always in your pocket.',
    offline: 'Works offline',
    noAccount: 'No account',
    onDevice: 'Stays on device',
    continue: 'Continue',
  },
  'zh-Hans': {
    tagline: '遇事不慌，知道下一步。有出处的实用建议，随身带着。',
    offline: '离线可用',
    noAccount: '无需注册',
    onDevice: '记录只在本机',
    continue: '继续',
  },
  'zh-Hant': {
    tagline: '遇事不慌，知道下一步。有出處的實用建議，隨身帶著。',
    offline: '離線可用',
    noAccount: '無需註冊',
    onDevice: '記錄只在本機',
    continue: '繼續',
  },
});
