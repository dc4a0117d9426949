import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { Heading } from './Text';

interface SectionTitleProps {
  title: string;
  color?: ColorName;
  trailing?: ReactNode;
}

export function SectionTitle({ title, color, trailing }: SectionTitleProps): ReactNode {
  return (
    <View className="flex-row items-center justify-between gap-3 pb-2.5">
      <Heading color={color} className="shrink">
        {title}
      </Heading>
      {trailing}
    </View>
  );
}

export function Section({
  children,
  ...titleProps
}: PropsWithChildren<SectionTitleProps>): ReactNode {
  return (
    <View className="pt-1.5">
      <SectionTitle {...titleProps} />
      <View className="gap-2">{children}</View>
    </View>
  );
}
