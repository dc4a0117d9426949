import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { TopBar } from '@/components/common/TopBar';
import { CallButtons, MAX_BANNER_FONT_SCALE } from '@/components/emergency/CallButtons';
import type { PhoneNumber } from '@/domain/content/types';
import { useServices } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useLanguage';
import { PaneWidthContext, useIsCompact, useIsShort } from '@/hooks/useLayout';

interface BannerProps {
  title?: string;
  topBarButtons?: ReactNode;
  phoneNumbers: PhoneNumber[];
}

/** An emergency page with its fixed banner. It keeps the screen awake while it has focus. */
export function EmergencyLayout({
  children,
  ...bannerProps
}: PropsWithChildren<BannerProps>): ReactNode {
  const { device } = useServices();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { width } = useWindowDimensions();
  const isSideBySide = useIsShort();

  // React runs all clean-ups before new effects, so moving between two emergency pages ends enabled.
  useEffect(() => {
    if (isFocused) {
      device.setKeepAwake(true);
      return () => device.setKeepAwake(false);
    }
  }, [device, isFocused]);

  return (
    <PaneWidthContext value={isSideBySide ? width / 2 : null}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View
        className={clsx('flex-1 bg-emergency', isSideBySide && 'flex-row')}
        style={{ paddingTop: insets.top }}
      >
        <View className={clsx(isSideBySide && 'w-2/5')}>
          <Banner {...bannerProps} />
        </View>
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </PaneWidthContext>
  );
}

function Banner({ title, topBarButtons, phoneNumbers }: BannerProps): ReactNode {
  const t = useTranslator();
  const isCompact = useIsCompact();
  return (
    <>
      <TopBar title={title} color="on-emergency">
        {topBarButtons}
      </TopBar>
      <View className="-mt-1 w-full max-w-reading gap-2 self-center px-4 pb-2">
        <View className="flex-row items-center gap-2">
          <Icon name="warning" color="on-emergency" />
          <Text
            variant={isCompact ? 'badge' : 'heading'}
            weight="bold"
            color="on-emergency"
            maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
            className="flex-1"
          >
            {t('emergency.banner')}
          </Text>
        </View>
        <CallButtons phoneNumbers={phoneNumbers} isOnBanner />
      </View>
    </>
  );
}
