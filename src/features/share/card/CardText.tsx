import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import { Text, View, type TextProps } from 'react-native';
import type { IconName } from '@/domain/content/types';
import { useTokens } from '@/hooks/useTokens';
import type { CardTextVariant } from '@/theme/shareSchemes';
import type { FontWeight } from '@/theme/typography';
import { useCardTokens, type CardColorName } from './cardTokens';

interface CardTextProps extends TextProps {
  variant?: CardTextVariant;
  weight?: FontWeight;
  color?: CardColorName;
}

/** Follows the app's font step but not the system's font scale. */
export function CardText({
  variant = 'body',
  weight = 'regular',
  color = 'foreground',
  style,
  ...props
}: CardTextProps): ReactNode {
  const { fontFamilies } = useTokens();
  const { colors, getTextMetrics } = useCardTokens();
  return (
    <Text
      allowFontScaling={false}
      style={[
        getTextMetrics(variant),
        { fontFamily: fontFamilies[weight], color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}

interface IconTextProps extends CardTextProps {
  icon: IconName;
  /** Defaults to the colour of the text. */
  iconColor?: CardColorName;
}

/** Text with an icon beside its first line. */
export function IconText({
  icon,
  variant = 'body',
  color = 'foreground',
  iconColor = color,
  ...props
}: IconTextProps): ReactNode {
  const { colors, getTextMetrics, toScaledPoints } = useCardTokens();
  const { fontSize, lineHeight } = getTextMetrics(variant);
  return (
    <View className="flex-row" style={{ gap: toScaledPoints(12) }}>
      <View className="justify-center" style={{ height: lineHeight }}>
        <Ionicons aria-hidden name={icon} size={fontSize} color={colors[iconColor]} />
      </View>
      <CardText variant={variant} color={color} className="shrink" {...props} />
    </View>
  );
}
