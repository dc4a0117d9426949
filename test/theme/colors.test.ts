import { COLORS } from '@/theme/colors';
import { findLowContrast } from '../support/findLowContrast';

const SURFACES = ['background', 'page', 'surface', 'tint'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  foreground: [...SURFACES, 'muted', 'highlight', 'danger-fill'],
  secondary: [...SURFACES, 'muted', 'border', 'danger-fill'],
  tertiary: SURFACES,
  primary: [...SURFACES, 'primary-fill'],
  danger: ['background', 'page', 'surface', 'danger-fill'],
  info: ['info-fill'],
  warning: ['warning-fill'],
  emergency: ['on-emergency'],
  'on-primary': ['primary'],
  'on-danger': ['danger'],
  'on-emergency': ['emergency'],
  'on-hero': ['hero-start', 'hero-end'],
  'on-hero-secondary': ['hero-start', 'hero-end'],
  'on-toast': ['toast'],
  'toast-action': ['toast'],
};

test.each(['light', 'dark'])(
  'every text token has a contrast of 4.5:1 in %s appearance',
  colorScheme => {
    expect(findLowContrast(COLORS[colorScheme], BACKGROUNDS_BY_TEXT_COLOR)).toEqual([]);
  },
);
