import type { Language } from '@/domain/content/types';

/**
 * Requires the English keys in both Chinese translations. Chinese also needs the `_one` plural
 * keys: without Intl.PluralRules, i18next selects them for a count of 1 in every language.
 */
export function defineStrings<Key extends string>(translations: {
  en: Record<Key, string>;
  'zh-Hans': Record<NoInfer<Key>, string>;
  'zh-Hant': Record<NoInfer<Key>, string>;
}): Record<Language, Record<Key, string>> {
  return translations;
}
