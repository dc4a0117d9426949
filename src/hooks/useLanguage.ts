import { loadContent } from '@/content/loadContent';
import type { Library } from '@/domain/content/library';
import type { Language } from '@/domain/content/types';
import { getTranslator, type Translator } from '@/i18n/translator';
import { useSelector } from './useAppContext';

export function useLanguage(): Language {
  return useSelector(state => state.settings.language);
}

export function useTranslator(): Translator {
  return getTranslator(useLanguage());
}

export function useLibrary(): Library {
  return loadContent(useLanguage());
}
