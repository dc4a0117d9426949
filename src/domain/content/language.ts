import type { Language } from './types';

/** Returns the app language that best fits BCP 47 `languageTags`, which are in order of preference. */
export function matchLanguage(languageTags: string[]): Language {
  const tag = languageTags.find(candidate => /^(zh|yue|en)\b/i.test(candidate));
  if (!tag || /^en/i.test(tag)) {
    return 'en';
  }
  return /^\w+-(Hant|TW|HK|MO)\b/i.test(tag) ? 'zh-Hant' : 'zh-Hans';
}
