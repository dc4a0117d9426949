import type { ColorScheme } from './colors';

export const SHARE_SCHEME_NAMES = ['jade', 'paper', 'ink', 'sunrise'] as const;

export type ShareSchemeName = (typeof SHARE_SCHEME_NAMES)[number];

export interface ShareColors {
  page: string;
  panel: string;
  border: string;
  foreground: string;
  secondary: string;
  accent: string;
  headerStart: string;
  headerEnd: string;
  onHeader: string;
  onHeaderSecondary: string;
  /** Header text can overlap the back and middle layers of the artwork, but not the front one. */
  artworkBack: string;
  artworkMiddle: string;
  artworkFront: string;
}

export const SHARE_SCHEMES: Record<ShareSchemeName, Record<ColorScheme, ShareColors>> = {
  jade: {
    light: {
      page: '#FFFFFF',
      panel: '#ECF8F2',
      border: '#CDE5DA',
      foreground: '#12241E',
      secondary: '#4A6159',
      accent: '#047857',
      headerStart: '#054A3C',
      headerEnd: '#06705A',
      onHeader: '#FFFFFF',
      onHeaderSecondary: '#FDF0BC',
      artworkBack: '#0B6E68',
      artworkMiddle: '#0F7A66',
      artworkFront: '#63C3A2',
    },
    dark: {
      page: '#0C1C18',
      panel: '#132E27',
      border: '#26493F',
      foreground: '#E9F5F0',
      secondary: '#A4C0B6',
      accent: '#5EDBAE',
      headerStart: '#06302A',
      headerEnd: '#0A5042',
      onHeader: '#FFFFFF',
      onHeaderSecondary: '#F3E2A4',
      artworkBack: '#0E5C5A',
      artworkMiddle: '#14705C',
      artworkFront: '#2F9A7A',
    },
  },
  paper: {
    light: {
      page: '#F9F3E4',
      panel: '#F0E5CC',
      border: '#D6C39C',
      foreground: '#2E2418',
      secondary: '#66563F',
      accent: '#87481C',
      headerStart: '#EBDDBE',
      headerEnd: '#F9F3E4',
      onHeader: '#2E2418',
      onHeaderSecondary: '#713A14',
      artworkBack: '#E2D8B8',
      artworkMiddle: '#CBC59D',
      artworkFront: '#B08D57',
    },
    dark: {
      page: '#221B14',
      panel: '#30271C',
      border: '#544530',
      foreground: '#F2E8D5',
      secondary: '#C2B295',
      accent: '#E3B072',
      headerStart: '#3A2D1E',
      headerEnd: '#221B14',
      onHeader: '#F8EFDC',
      onHeaderSecondary: '#EFC792',
      artworkBack: '#3C3524',
      artworkMiddle: '#504A30',
      artworkFront: '#94764A',
    },
  },
  ink: {
    light: {
      page: '#F7F8FA',
      panel: '#E9ECF2',
      border: '#CDD3DE',
      foreground: '#141923',
      secondary: '#4F596B',
      accent: '#263657',
      headerStart: '#0E121B',
      headerEnd: '#202A3E',
      onHeader: '#FFFFFF',
      onHeaderSecondary: '#E6CC92',
      artworkBack: '#2C3750',
      artworkMiddle: '#46526D',
      artworkFront: '#C4A868',
    },
    dark: {
      page: '#0B0D12',
      panel: '#181C26',
      border: '#303747',
      foreground: '#EDEFF4',
      secondary: '#A8B0C0',
      accent: '#E0C486',
      headerStart: '#10141E',
      headerEnd: '#1C2436',
      onHeader: '#FFFFFF',
      onHeaderSecondary: '#E6CC92',
      artworkBack: '#283249',
      artworkMiddle: '#414C66',
      artworkFront: '#B39A60',
    },
  },
  sunrise: {
    light: {
      page: '#FFFAF4',
      panel: '#FFEDDA',
      border: '#F4D3B2',
      foreground: '#33190C',
      secondary: '#73513D',
      accent: '#B0420A',
      headerStart: '#FFE7B3',
      headerEnd: '#FFB273',
      onHeader: '#431A06',
      onHeaderSecondary: '#7C2D0B',
      artworkBack: '#FFDD9E',
      artworkMiddle: '#FFF3CF',
      artworkFront: '#F98A45',
    },
    dark: {
      page: '#1F1315',
      panel: '#33201F',
      border: '#573630',
      foreground: '#FCEEE3',
      secondary: '#D3B3A3',
      accent: '#FFAB66',
      headerStart: '#3A1730',
      headerEnd: '#853418',
      onHeader: '#FFF8F0',
      onHeaderSecondary: '#FFEDD2',
      artworkBack: '#8A3A1C',
      artworkMiddle: '#AD4F17',
      artworkFront: '#E57A33',
    },
  },
};

/** In image pixels at font step 2. Chinese text is shorter, so its articles fit in larger type. */
export const CARD_TEXT_VARIANTS = {
  title: { latin: { size: 68, lineHeight: 82 }, han: { size: 68, lineHeight: 92 } },
  heading: { latin: { size: 46, lineHeight: 60 }, han: { size: 50, lineHeight: 70 } },
  subheading: { latin: { size: 42, lineHeight: 56 }, han: { size: 46, lineHeight: 66 } },
  body: { latin: { size: 40, lineHeight: 60 }, han: { size: 44, lineHeight: 74 } },
  label: { latin: { size: 32, lineHeight: 45 }, han: { size: 34, lineHeight: 51 } },
  caption: { latin: { size: 28, lineHeight: 40 }, han: { size: 28, lineHeight: 44 } },
};

export type CardTextVariant = keyof typeof CARD_TEXT_VARIANTS;

/** Limits the font step's effect on the header and footer, which must leave a page room for its body. */
export const MAX_CARD_FONT_SCALES: Partial<Record<CardTextVariant, number>> = {
  title: 1.3,
  label: 1.3,
  caption: 1.15,
};
