import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTokens } from '@/hooks/useTokens';
import type { ColorName } from '@/theme/colors';
import type { FontWeight, TextVariant } from '@/theme/typography';

/** System font scaling multiplies the app's own font step, up to this factor. */
export const MAX_SYSTEM_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
}

export function Text({
  variant = 'row',
  weight = 'regular',
  color = 'foreground',
  className,
  style,
  ...props
}: TextProps): ReactNode {
  const { fontFamilies } = useTokens();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      className={clsx(`text-${variant} text-${color}`, className)}
      style={[{ fontFamily: fontFamilies[weight] }, style]}
      {...props}
    />
  );
}

export function Heading(props: TextProps): ReactNode {
  return <Text role="heading" variant="heading" weight="bold" {...props} />;
}
