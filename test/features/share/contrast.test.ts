import { COLORS } from '@/theme/colors';
import { SHARE_SCHEME_NAMES, SHARE_SCHEMES } from '@/theme/shareSchemes';
import { findLowContrast } from '../../support/findLowContrast';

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

describe.each(['light', 'dark'])('in %s appearance', colorScheme => {
  test.each(SHARE_SCHEME_NAMES)('all text of the %s scheme has a contrast of 4.5:1', schemeName => {
    const colors = { ...COLORS[colorScheme], ...SHARE_SCHEMES[schemeName][colorScheme] };

    expect(findLowContrast(colors, BACKGROUNDS_BY_TEXT_COLOR)).toEqual([]);
  });
});
