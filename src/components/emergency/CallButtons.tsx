import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { PhoneNumber } from '@/domain/content/types';
import { useServices } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useLanguage';
import { useIsCompact } from '@/hooks/useLayout';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

/** Limits system font scaling in the fixed banner, which must leave room for the steps. */
export const MAX_BANNER_FONT_SCALE = 1.2;

interface CallButtonsProps {
  phoneNumbers: PhoneNumber[];
  /** Draws white buttons for the red emergency banner, in place of red ones. */
  isOnBanner?: boolean;
}

/** Opens the dialer directly: a call needs neither a connection nor the link disclaimer. */
export function CallButtons({ phoneNumbers, isOnBanner = false }: CallButtonsProps): ReactNode {
  const t = useTranslator();
  const { links } = useServices();
  const isCompact = useIsCompact();
  const [failedPhone, setFailedPhone] = useState<PhoneNumber | null>(null);
  const color = isOnBanner ? 'emergency' : 'on-emergency';
  const isSingle = phoneNumbers.length === 1;

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-2">
        {phoneNumbers.map(phone => {
          const callLabel = t('emergency.call', { number: phone.number });
          return (
            <Pressable
              key={phone.number}
              role="button"
              aria-label={`${callLabel}, ${phone.label}, ${t('content.mainland')}`}
              onPress={() =>
                links.openUrl(`tel:${phone.number}`).catch(() => setFailedPhone(phone))
              }
              className={clsx(
                'min-h-14 max-w-full grow content-center items-center justify-center rounded-card px-1.5 py-1.5 active:opacity-80',
                isSingle && 'flex-row flex-wrap gap-x-2',
                isOnBanner ? 'bg-on-emergency' : 'bg-emergency',
              )}
            >
              <View className="flex-row items-center gap-1.5">
                {(isSingle || !isCompact) && <Icon name="call" color={color} />}
                <Text
                  variant={isCompact ? 'heading' : 'hero'}
                  weight="bold"
                  color={color}
                  maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
                >
                  {isSingle ? callLabel : phone.number}
                </Text>
              </View>
              <Text
                variant={isCompact ? 'badge' : 'caption'}
                color={color}
                maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
              >
                {phone.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <Text
        variant="badge"
        color={isOnBanner ? 'on-emergency' : 'tertiary'}
        maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
        className="text-center"
      >
        {t('emergency.numbersRegion')}
      </Text>
      {failedPhone && <NumberSheet phone={failedPhone} onClose={() => setFailedPhone(null)} />}
    </View>
  );
}

function NumberSheet({ phone, onClose }: { phone: PhoneNumber; onClose: () => void }): ReactNode {
  const t = useTranslator();
  return (
    <Sheet title={t('emergency.cannotCall')} onClose={onClose}>
      <View className="items-center rounded-sheet bg-emergency py-6">
        <Text variant="numeral" weight="bold" color="on-emergency" maxFontSizeMultiplier={1}>
          {phone.number}
        </Text>
        <Text variant="large" color="on-emergency">
          {phone.label}
        </Text>
      </View>
      <Text variant="reading" className="text-center">
        {t('emergency.cannotCallDetail')}
      </Text>
    </Sheet>
  );
}
