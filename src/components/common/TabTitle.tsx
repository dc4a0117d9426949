import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Heading, Text } from './Text';

interface TabTitleProps {
  title: string;
  overline?: string;
}

/** The two-line title of a tab. Its children are round buttons, which wrap below it in large text. */
export function TabTitle({
  title,
  overline,
  children,
}: PropsWithChildren<TabTitleProps>): ReactNode {
  return (
    <View className="min-h-16 flex-row flex-wrap content-center items-center justify-between gap-2 pt-2">
      <View className="min-w-[32%] flex-1">
        {overline && (
          <Text variant="caption" color="tertiary">
            {overline}
          </Text>
        )}
        <Heading variant="title">{title}</Heading>
      </View>
      <View className="shrink flex-row items-center gap-2">{children}</View>
    </View>
  );
}
