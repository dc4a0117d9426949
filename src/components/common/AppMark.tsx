import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTokens } from '@/hooks/useTokens';

/** The Pocketwise logo: a note in a pocket with a check mark. */
export function AppMark({ size }: { size: number }): ReactNode {
  const { colors } = useTokens();
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colors['mark-start']} />
          <Stop offset="1" stopColor={colors['hero-end']} />
        </LinearGradient>
      </Defs>
      <Rect width="100" height="100" rx="23" fill={`url(#${gradientId})`} />
      <Rect
        x="37"
        y="20"
        width="29"
        height="34"
        rx="4"
        transform="rotate(9 51 37)"
        fill={colors['mark-note']}
      />
      <Path d="M25 42h50v17a25 23 0 0 1-50 0z" fill={colors['on-hero']} />
      <Path
        d="M39 59l8 8 15-16"
        fill="none"
        stroke={colors['hero-start']}
        strokeWidth="6.5"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
