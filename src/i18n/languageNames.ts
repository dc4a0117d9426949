import type { Language } from '@/domain/content/types';

/** Not translated: a reader must recognize their language whichever one is active. */
export const LANGUAGE_NAMES: Record<Language, { native: string; foreign: string }> = {
  'zh-Hans': { native: '简体中文', foreign: 'Simplified Chinese' },
  'zh-Hant': { native: '繁體中文', foreign: 'Traditional Chinese' },
  en: { native: 'English', foreign: '英文' },
};
