import type { TopicKey } from '../domain/content/types';

export type ColorScheme = 'light' | 'dark';

/** Colours that are the same in both schemes. */
const FIXED_COLORS = {
  emergency: '#B91C1C',
  'on-emergency': '#FFFFFF',
  'hero-start': '#047857',
  'hero-end': '#064E3B',
  'hero-overlay': '#FFFFFF1F',
  'hero-badge': '#022C2259',
  'on-hero': '#FFFFFF',
  'on-hero-secondary': '#D1FAE5',
  'mark-start': '#10B981',
  'mark-note': '#FDE68A',
  'on-toast': '#F8FAFC',
  'toast-action': '#6EE7B7',
  backdrop: '#02061799',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  page: '#FFFFFF',
  border: '#E2E8F0',
  muted: '#F1F5F9',
  control: '#8290A5',
  foreground: '#0F172A',
  secondary: '#475569',
  tertiary: '#5B6B82',
  primary: '#047857',
  'on-primary': '#FFFFFF',
  'primary-fill': '#D1FAE5',
  accent: '#10B981',
  tint: '#F0FDF4',
  danger: '#B91C1C',
  'on-danger': '#FFFFFF',
  'danger-fill': '#FEF2F2',
  'danger-border': '#FECACA',
  info: '#1D4ED8',
  'info-fill': '#DBEAFE',
  warning: '#92400E',
  'warning-fill': '#FEF3C7',
  'warning-border': '#FDE68A',
  highlight: '#FEF08A',
  toast: '#1E293B',
  orange: '#EA580C',
  rose: '#E11D48',
  violet: '#7C3AED',
  amber: '#D97706',
  blue: '#2563EB',
  green: '#059669',
  pink: '#DB2777',
  cyan: '#0891B2',
};

/** A colour token. The eight hues are for icons and bars, not for text. */
export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#0F172A',
  surface: '#1E293B',
  page: '#0F172A',
  border: '#334155',
  muted: '#334155',
  control: '#8290A5',
  foreground: '#F1F5F9',
  secondary: '#CBD5E1',
  tertiary: '#A3B1C6',
  primary: '#34D399',
  'on-primary': '#052E22',
  'primary-fill': '#0B4A3B',
  accent: '#34D399',
  tint: '#0B3B32',
  danger: '#F87171',
  'on-danger': '#450A0A',
  'danger-fill': '#3B161C',
  'danger-border': '#7F1D1D',
  info: '#93C5FD',
  'info-fill': '#172554',
  warning: '#FCD34D',
  'warning-fill': '#45330E',
  'warning-border': '#713F12',
  highlight: '#713F12',
  toast: '#334155',
  orange: '#FB923C',
  rose: '#FB7185',
  violet: '#A78BFA',
  amber: '#FBBF24',
  blue: '#60A5FA',
  green: '#34D399',
  pink: '#F472B6',
  cyan: '#22D3EE',
};

export const TOPIC_COLORS: Record<TopicKey, ColorName> = {
  safety: 'orange',
  health: 'rose',
  time: 'violet',
  money: 'amber',
  work: 'blue',
  housing: 'green',
  family: 'pink',
  law: 'cyan',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Returns six-digit `hexColor` at 13% opacity, for the circle behind an icon of that colour. */
export function getTintColor(hexColor: string): string {
  return `${hexColor}21`;
}
