import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '@/theme/metrics';
import { Icon } from './Icon';

/** The round indicator of a radio or checkbox row. The row carries the role and the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <View>
      <View className="m-px h-6 w-6 rounded-full border-2 border-control" />
      <Animated.View style={[StyleSheet.absoluteFill, fillStyle]}>
        <View className="flex-1 items-center justify-center rounded-full bg-primary">
          <Icon name="checkmark" color="on-primary" size={16} />
        </View>
      </Animated.View>
    </View>
  );
}
