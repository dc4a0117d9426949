import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import type { IconName } from '@/domain/content/types';

const VISIBLE_MS = 3500;
const VISIBLE_WITH_ACTION_MS = 7000;

export interface ToastContent {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Shows `content` in the app's ToastHost and announces it to screen readers. */
export function showToast(content: ToastContent): void {
  Toast.show({
    props: content,
    visibilityTime: content.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function showErrorToast(message: string): void {
  // On Android the keyboard would cover the toast.
  Keyboard.dismiss();
  showToast({ icon: 'alert-circle-outline', message });
}
