import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientFillProps {
  startColor: string;
  endColor: string;
  direction?: 'diagonal' | 'vertical';
}

/** Fills its parent, behind the siblings that follow it. */
export function GradientFill({
  startColor,
  endColor,
  direction = 'diagonal',
}: GradientFillProps): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            y1="0"
            x2={direction === 'diagonal' ? '1' : '0'}
            y2="1"
          >
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
