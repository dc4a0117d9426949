import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { PaneWidthContext, useIsWide } from '@/hooks/useLayout';

/** A column of a split layout. Its content adapts to the column's width in place of the window's. */
export function Pane({ className, children }: PropsWithChildren<{ className: string }>): ReactNode {
  const isWide = useIsWide();
  const [width, setWidth] = useState<number | null>(null);
  return (
    <View
      className={className}
      onLayout={event => setWidth(event.nativeEvent.layout.width || width)}
    >
      <PaneWidthContext value={isWide ? width : null}>{children}</PaneWidthContext>
    </View>
  );
}
