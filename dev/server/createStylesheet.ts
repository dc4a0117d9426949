import { FONT_FAMILIES, type FontWeight } from '@/theme/typography';
import { compileTailwind } from '../../scripts/compileTailwind';

const FONT_WEIGHTS: FontWeight[] = ['regular', 'semibold', 'bold'];
const HAN_RANGE = 'U+3000-9FFF, U+FF00-FFEF';

function createFontFace(family: string, fileName: string, unicodeRange = 'U+0-10FFFF'): string {
  return `@font-face { font-family: "${family}"; src: url("/fonts/${fileName}.ttf"); unicode-range: ${unicodeRange}; }`;
}

/** Returns the bundled fonts and the Tailwind classes as CSS. */
export async function createStylesheet(): Promise<string> {
  const families = new Set(
    Object.values(FONT_FAMILIES).flatMap(byWeight => Object.values(byWeight)),
  );
  return [
    ...['Ionicons', ...families].map(family => createFontFace(family, family)),
    // A phone draws Chinese inside English text with a system font, which a computer may lack.
    ...FONT_WEIGHTS.map(weight =>
      createFontFace(FONT_FAMILIES.en[weight], FONT_FAMILIES['zh-Hans'][weight], HAN_RANGE),
    ),
    await compileTailwind('web'),
  ].join('\n');
}
