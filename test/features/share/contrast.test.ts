import { COLORS } from '@/theme/colors';
import { SHARE_SCHEME_NAMES, SHARE_SCHEMES } from '@/theme/shareSchemes';

const HEADER_BACKGROUNDS = ['headerStart', 'headerEnd', 'artworkBack', 'artworkMiddle'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  foreground: ['page', 'panel', 'danger-fill'],
  secondary: ['page', 'panel'],
  accent: ['page', 'panel'],
  danger: ['page', 'danger-fill'],
  page: ['accent'],
  onHeader: HEADER_BACKGROUNDS,
  onHeaderSecondary: HEADER_BACKGROUNDS,
  'on-emergency': ['emergency'],
};

/** Returns the WCAG relative luminance of a #RRGGBB colour. */
function getLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map(byte => byte / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('in %s appearance', colorScheme => {
  test.each(SHARE_SCHEME_NAMES)('all text of the %s scheme has a contrast of 4.5:1', schemeName => {
    const colors = { ...COLORS[colorScheme], ...SHARE_SCHEMES[schemeName][colorScheme] };

    const pairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
      backgrounds.map(background => ({
        text,
        background,
        ratio: getContrastRatio(colors[text], colors[background]),
      })),
    );

    expect(pairs.filter(pair => pair.ratio < 4.5)).toEqual([]);
  });
});
