import { createLibrary, type Library } from '@/domain/content/library';
import type { ContentFile, Language } from '@/domain/content/types';

// Each `require` is inside a function, so a launch evaluates only the active language's file.
const CONTENT_LOADERS: Record<Language, () => ContentFile> = {
  'zh-Hans': () => require('./zh-Hans.json'),
  'zh-Hant': () => require('./zh-Hant.json'),
  en: () => require('./en.json'),
};

const librariesByLanguage: Partial<Record<Language, Library>> = {};

/** Returns the same Library object for every call with one `language`. */
export function loadContent(language: Language): Library {
  librariesByLanguage[language] ??= createLibrary(CONTENT_LOADERS[language](), language);
  return librariesByLanguage[language];
}
