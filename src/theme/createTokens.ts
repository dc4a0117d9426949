import { vars } from 'nativewind';
import type { Language } from '@/domain/content/types';
import type { FontStep } from '@/domain/records/types';
import { COLORS, type Colors, type ColorScheme } from './colors';
import { FONT_FAMILIES, FONT_SCALES, TEXT_VARIANTS, type FontWeight } from './typography';

export interface Tokens {
  colorScheme: ColorScheme;
  /** For props that take no class name, such as an icon's colour. */
  colors: Colors;
  fontScale: number;
  fontFamilies: Record<FontWeight, string>;
  /** A style that defines the NativeWind variables behind the colour and text classes. */
  variables: ReturnType<typeof vars>;
}

export function createTokens(
  colorScheme: ColorScheme,
  fontStep: FontStep,
  language: Language,
): Tokens {
  const colors = COLORS[colorScheme];
  const fontScale = FONT_SCALES[fontStep];
  const values: Record<string, string> = {};
  for (const [name, color] of Object.entries(colors)) {
    values[`--color-${name}`] = color;
  }
  for (const [name, { size, latinLineHeight, hanLineHeight }] of Object.entries(TEXT_VARIANTS)) {
    const lineHeight = language === 'en' ? latinLineHeight : hanLineHeight;
    values[`--font-size-${name}`] = `${Math.round(size * fontScale)}px`;
    values[`--line-height-${name}`] = `${Math.round(size * fontScale * lineHeight)}px`;
  }
  return {
    colorScheme,
    colors,
    fontScale,
    fontFamilies: FONT_FAMILIES[language],
    variables: vars(values),
  };
}
