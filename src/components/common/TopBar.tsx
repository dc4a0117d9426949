import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useDetailPane, useGoBack } from '@/hooks/useDetailPane';
import { useTranslator } from '@/hooks/useLanguage';
import type { ColorName } from '@/theme/colors';
import { IconButton } from './IconButton';
import { Heading } from './Text';

interface TopBarProps {
  title?: string;
  /** Shows Close in place of Back. */
  isModal?: boolean;
  color?: ColorName;
}

/** The bar of a stack screen. Its children are the buttons on the right. */
export function TopBar({
  title,
  isModal,
  color,
  children,
}: PropsWithChildren<TopBarProps>): ReactNode {
  const t = useTranslator();
  const goBack = useGoBack();
  const isBesideList = useDetailPane()?.isBesideList;
  return (
    <View className="min-h-[52px] flex-row items-center px-1.5">
      <View className="w-11">
        {(isModal || !isBesideList) && (
          <IconButton
            icon={isModal ? 'close' : 'arrow-back'}
            label={t(isModal ? 'common.close' : 'common.back')}
            color={color}
            onPress={goBack}
          />
        )}
      </View>
      <View className="flex-1 py-1">
        {title && (
          <Heading color={color} className="text-center">
            {title}
          </Heading>
        )}
      </View>
      <View className="min-w-11 flex-row">{children}</View>
    </View>
  );
}
