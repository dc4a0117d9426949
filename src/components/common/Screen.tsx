import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The root of a screen. `isPage` selects the background for long reading. */
export function Screen({ isPage, children }: PropsWithChildren<{ isPage?: boolean }>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={clsx('flex-1', isPage ? 'bg-page' : 'bg-background')}
      style={{ paddingTop: insets.top }}
    >
      {children}
    </View>
  );
}

interface ScrollBodyProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** The maximum width and horizontal padding of the column. */
  columnClassName?: string;
}

/** A scrolling, centred column that ends above the home indicator. */
export function ScrollBody({
  columnClassName = 'max-w-reading px-4',
  children,
  ...props
}: ScrollBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView className="flex-1" keyboardShouldPersistTaps="handled" {...props}>
      <View
        className={clsx('w-full gap-4 self-center pt-1', columnClassName)}
        style={{ paddingBottom: insets.bottom + 24 }}
      >
        {children}
      </View>
    </ScrollView>
  );
}

/** A bar of buttons fixed below a screen's body. */
export function Footer({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View className="w-full max-w-reading flex-row items-center gap-2 self-center px-4 py-2.5">
        {children}
      </View>
    </View>
  );
}
