import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIncomingUrl } from '@/hooks/useIncomingUrl';
import { useTokens } from '@/hooks/useTokens';

interface OverlayProps {
  position: 'center' | 'bottom';
  /** Called by a press on the backdrop, Android's Back, VoiceOver's escape gesture and a deep link. */
  onClose: () => void;
}

/** The modal layer under sheets and dialogs. It is visible while mounted. */
export function Overlay({
  position,
  onClose,
  children,
}: PropsWithChildren<OverlayProps>): ReactNode {
  const { variables } = useTokens();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  useIncomingUrl(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {/* A Modal has its own view root, so it declares the theme variables again. */}
      <View style={variables} className="flex-1 bg-backdrop" onAccessibilityEscape={onClose}>
        <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
          <View
            className={clsx(
              'flex-1 items-center',
              position === 'center' ? 'justify-center px-6 pb-6' : 'justify-end',
            )}
            style={{ paddingTop: insets.top + 24 }}
          >
            <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
            {children}
          </View>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}
