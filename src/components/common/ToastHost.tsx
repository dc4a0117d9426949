import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { showErrorToast, type ToastContent } from '@/hooks/showToast';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useLanguage';
import { useTokens } from '@/hooks/useTokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** Keeps a toast above the tab bar and footers, which grow with the font step. */
const BOTTOM_OFFSET = 84;

// `success` is the library's default type. It is also rendered, without props, before the first toast.
const TOAST_RENDERERS = {
  success: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    props.message && <ToastView {...props} isVisible={isVisible} />,
};

/** Draws the toasts of `showToast`, and reports each failed save with one. */
export function ToastHost(): ReactNode {
  const t = useTranslator();
  const store = useAppStore();
  const insets = useSafeAreaInsets();
  const { fontScale } = useTokens();

  useEffect(
    () =>
      store.state.subscribe((state, previousState) => {
        if (state.lastFailure && state.lastFailure !== previousState.lastFailure) {
          showErrorToast(t('common.saveFailed'));
        }
      }),
    [store, t],
  );

  return (
    <Toast
      config={TOAST_RENDERERS}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET * fontScale}
    />
  );
}

function ToastView({
  icon,
  message,
  action,
  isVisible,
}: ToastContent & { isVisible: boolean }): ReactNode {
  return (
    // The library keeps the last toast mounted off screen, where a screen reader could reach it.
    <View aria-hidden={!isVisible} className="w-full max-w-sheet px-4">
      <View className="min-h-[52px] flex-row flex-wrap content-center items-center justify-end gap-x-4 gap-y-2 rounded-card border border-control bg-toast px-4 py-3">
        <View className="max-w-full grow flex-row items-center gap-2.5">
          <Icon name={icon} color="on-toast" />
          <Text color="on-toast" className="shrink">
            {message}
          </Text>
        </View>
        {action && (
          <TextButton
            label={action.label}
            color="toast-action"
            onPress={() => {
              Toast.hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}
