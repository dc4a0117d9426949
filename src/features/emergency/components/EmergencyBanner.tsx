import { useIsFocused } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { TopBar } from '@/components/common/TopBar';
import { CallButtons, MAX_BANNER_FONT_SCALE } from '@/components/emergency/CallButtons';
import type { PhoneNumber } from '@/domain/content/types';
import { useServices } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useLanguage';
import { useIsCompact } from '@/hooks/useLayout';

interface EmergencyBannerProps {
  title?: string;
  phoneNumbers: PhoneNumber[];
}

/** The fixed top of every emergency page, which also keeps the screen awake. Its children are top bar buttons. */
export function EmergencyBanner({
  title,
  phoneNumbers,
  children,
}: PropsWithChildren<EmergencyBannerProps>): ReactNode {
  const t = useTranslator();
  const { device } = useServices();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isCompact = useIsCompact();

  // React runs all clean-ups before new effects, so moving between two emergency pages ends enabled.
  useEffect(() => {
    if (isFocused) {
      device.setKeepAwake(true);
      return () => device.setKeepAwake(false);
    }
  }, [device, isFocused]);

  return (
    <View className="bg-emergency" style={{ paddingTop: insets.top }}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <TopBar title={title} color="on-emergency">
        {children}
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
    </View>
  );
}
