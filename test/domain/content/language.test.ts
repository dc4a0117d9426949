import { matchLanguage } from '@/domain/content/language';

test.each([
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['en-US', 'zh-CN'], 'en'],
  [['ja-JP', 'zh-TW'], 'zh-Hant'],
  [['fr-FR'], 'en'],
])('%j selects %s', (languageTags, expectedLanguage) => {
  expect(matchLanguage(languageTags)).toBe(expectedLanguage);
});
