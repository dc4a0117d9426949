import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ListRow } from '@/components/common/ListRow';

const THUMB_OFFSET = 20;
const ANIMATION_MS = 150;

interface SwitchRowProps {
  title: string;
  subtitle: string;
  isChecked: boolean;
  isDisabled: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The whole row is the switch; the track and thumb only indicate its state. */
export function SwitchRow({
  title,
  subtitle,
  isChecked,
  isDisabled,
  onChange,
}: SwitchRowProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isChecked ? THUMB_OFFSET : 0, { duration: ANIMATION_MS }) },
    ],
  }));
  return (
    <ListRow
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={isChecked}
      disabled={isDisabled}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!isChecked)}
      trailing={
        <View
          className={clsx(
            'w-[50px] items-start rounded-full p-[3px]',
            isChecked ? 'bg-primary' : 'bg-control',
            isDisabled && 'opacity-40',
          )}
        >
          <Animated.View style={thumbStyle}>
            <View className="h-6 w-6 rounded-full bg-surface" />
          </Animated.View>
        </View>
      }
    />
  );
}
