import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslator } from '@/hooks/useLanguage';
import { useIsShort, useIsWide } from '@/hooks/useLayout';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Heading } from './Text';

interface SheetProps {
  title: string;
  /** Stays visible below the scrolling children, unless the window is too short. */
  footer?: ReactNode;
  onClose: () => void;
}

/** A bottom sheet on phones and a centred panel on tablets. It is visible while mounted. */
export function Sheet({
  title,
  footer,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const t = useTranslator();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isShort = useIsShort();
  return (
    <Overlay position={isWide ? 'center' : 'bottom'} onClose={onClose}>
      <View
        className={clsx(
          'w-full max-w-sheet shrink border-border bg-background',
          isWide ? 'rounded-sheet border' : 'rounded-t-sheet border-t',
        )}
        style={!isWide && { paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-2 py-2.5 pl-4 pr-2">
          <Heading variant="large" className="flex-1 py-1.5">
            {title}
          </Heading>
          <IconButton icon="close" label={t('common.close')} color="secondary" onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-4">
          {children}
          {isShort && footer}
        </ScrollView>
        {footer && !isShort && (
          <View className="gap-2 border-t border-border px-4 py-3">{footer}</View>
        )}
      </View>
    </Overlay>
  );
}
