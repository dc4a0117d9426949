import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/domain/content/types';
import { useTokens } from '@/hooks/useTokens';
import { getTintColor, type ColorName } from '@/theme/colors';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative glyph. The control around it carries the accessibility label. */
export function Icon({ name, color = 'foreground', size = 20 }: IconProps): ReactNode {
  const { colors } = useTokens();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

/** An icon on a circle of its own tint. `size` is the circle's diameter. */
export function TintedIcon({ name, color = 'primary', size = 40 }: IconProps): ReactNode {
  const { colors } = useTokens();
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: getTintColor(colors[color]) }}
    >
      <Icon name={name} color={color} size={size / 2} />
    </View>
  );
}

export function Chevron(): ReactNode {
  return <Icon name="chevron-forward" color="tertiary" size={18} />;
}
