import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PhoneNumber } from '@/domain/content/types';
import { useTranslator } from '@/hooks/useLanguage';
import { CardText, IconText } from './CardText';
import { toPoints } from './cardTokens';
import { Panel } from './Panel';

interface PhoneNumberRowProps {
  phoneNumbers: PhoneNumber[];
  /** Draws white panels for the red emergency banner, in place of red ones. */
  isOnBanner?: boolean;
}

export function PhoneNumberRow({ phoneNumbers, isOnBanner }: PhoneNumberRowProps): ReactNode {
  const t = useTranslator();
  const color = isOnBanner ? 'emergency' : 'onEmergency';
  return (
    <View style={{ gap: toPoints(14) }}>
      <View className="flex-row" style={{ gap: toPoints(16) }}>
        {phoneNumbers.map(({ number, label }) => (
          <Panel
            key={number}
            fillColor={isOnBanner ? 'onEmergency' : 'emergency'}
            className="shrink grow items-center"
            style={{ paddingHorizontal: toPoints(12), paddingVertical: toPoints(18) }}
          >
            {phoneNumbers.length === 1 ? (
              <IconText icon="call" variant="title" weight="bold" color={color}>
                {t('emergency.call', { number })}
              </IconText>
            ) : (
              <CardText variant="title" weight="bold" color={color}>
                {number}
              </CardText>
            )}
            <CardText variant="label" color={color} className="text-center">
              {label}
            </CardText>
          </Panel>
        ))}
      </View>
      <CardText
        variant="caption"
        color={isOnBanner ? 'onEmergency' : 'secondary'}
        className="text-center"
      >
        {t('emergency.numbersRegion')}
      </CardText>
    </View>
  );
}
