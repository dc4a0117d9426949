import type { Language } from '../domain/content/types';
import type { FontStep } from '../domain/records/types';

/** Sizes in points at font step 2, with line heights as multiples of the size. */
export const TEXT_VARIANTS = {
  numeral: { size: 56, latinLineHeight: 1.2, hanLineHeight: 1.2 },
  display: { size: 32, latinLineHeight: 1.2, hanLineHeight: 1.35 },
  title: { size: 26, latinLineHeight: 1.22, hanLineHeight: 1.38 },
  hero: { size: 22, latinLineHeight: 1.28, hanLineHeight: 1.42 },
  large: { size: 19, latinLineHeight: 1.42, hanLineHeight: 1.58 },
  reading: { size: 17, latinLineHeight: 1.55, hanLineHeight: 1.75 },
  heading: { size: 16, latinLineHeight: 1.35, hanLineHeight: 1.45 },
  row: { size: 15, latinLineHeight: 1.38, hanLineHeight: 1.5 },
  caption: { size: 13, latinLineHeight: 1.4, hanLineHeight: 1.5 },
  badge: { size: 12, latinLineHeight: 1.35, hanLineHeight: 1.42 },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
export type FontWeight = 'regular' | 'semibold' | 'bold';

export const FONT_SCALES: Record<FontStep, number> = { 1: 0.9, 2: 1, 3: 1.15, 4: 1.3, 5: 1.5 };

/** Each value is both a PostScript name (iOS) and a file name in assets/fonts (Android). */
export const FONT_FAMILIES: Record<Language, Record<FontWeight, string>> = {
  en: { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' },
  'zh-Hans': {
    regular: 'NotoSansSC-Regular',
    semibold: 'NotoSansSC-Bold',
    bold: 'NotoSansSC-Bold',
  },
  'zh-Hant': {
    regular: 'NotoSansTC-Regular',
    semibold: 'NotoSansTC-Bold',
    bold: 'NotoSansTC-Bold',
  },
};
