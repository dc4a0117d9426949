import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns options for screens that draw their own top bar. Reduce Motion replaces `animation` with a fade. */
export function useStackOptions(
  animation: 'default' | 'slide_from_bottom',
): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'fade' : animation,
    animationDuration: 250,
  };
}
