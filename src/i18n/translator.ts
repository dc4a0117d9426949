import { createInstance, type TFunction } from 'i18next';
import { LANGUAGES, type Language } from '@/domain/content/types';
import * as sections from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof typeof sections]: (typeof sections)[Name]['en'] } };
  }
}

export type Translator = TFunction;

function collectStrings(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(sections).map(([name, section]) => [name, section[language]]),
  );
}

const i18n = createInstance();
i18n.init({
  resources: Object.fromEntries(
    LANGUAGES.map(language => [language, { translation: collectStrings(language) }]),
  ),
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

const translators: Record<Language, Translator> = {
  'zh-Hans': i18n.getFixedT('zh-Hans'),
  'zh-Hant': i18n.getFixedT('zh-Hant'),
  en: i18n.getFixedT('en'),
};

export function getTranslator(language: Language): Translator {
  return translators[language];
}
