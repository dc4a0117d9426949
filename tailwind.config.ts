import type { Config } from 'tailwindcss';
import { COLORS } from './src/theme/colors';
import { MAX_WIDTHS } from './src/theme/metrics';
import { TEXT_VARIANTS } from './src/theme/typography';

// The classes refer to variables; src/theme/createTokens.ts gives them their values at run time.
const colors = Object.fromEntries(
  Object.keys(COLORS.light).map(name => [name, `var(--color-${name})`]),
);
const fontSize = Object.fromEntries<[string, string]>(
  Object.keys(TEXT_VARIANTS).map(name => [
    name,
    [`var(--font-size-${name})`, `var(--line-height-${name})`],
  ]),
);
const maxWidth = Object.fromEntries(
  Object.entries(MAX_WIDTHS).map(([name, width]) => [name, `${width}px`]),
);

export default {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // The Text component builds its class names from its `variant` and `color` props.
  safelist: [...Object.keys(colors), ...Object.keys(fontSize)].map(name => `text-${name}`),
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontSize,
    extend: {
      borderRadius: { badge: '6px', control: '10px', card: '14px', sheet: '20px' },
      maxWidth,
    },
  },
} satisfies Config;
