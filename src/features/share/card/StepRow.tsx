import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StepBlock, StepHeader } from '@/domain/share/types';
import { useTranslator } from '@/hooks/useLanguage';
import { CardText } from './CardText';
import { toPoints, useCardTokens } from './cardTokens';
import { StatusBadge } from './ProgressPanel';

export function StepRow({ header, text }: StepBlock): ReactNode {
  const { colors, getTextMetrics } = useCardTokens();
  const diameter = getTextMetrics('subheading').lineHeight;
  return (
    <View className="flex-row" style={{ gap: toPoints(24) }}>
      <View style={{ width: diameter }}>
        {header && (
          <View
            className="items-center justify-center rounded-full"
            style={{ height: diameter, backgroundColor: colors.accent }}
          >
            <CardText variant="label" weight="bold" color="page">
              {header.position}
            </CardText>
          </View>
        )}
      </View>
      <View className="flex-1" style={{ gap: toPoints(8) }}>
        {header && <StepTitle {...header} />}
        {text ? <CardText>{text}</CardText> : null}
      </View>
    </View>
  );
}

function StepTitle({ title, ratings, status }: StepHeader): ReactNode {
  const t = useTranslator();
  return (
    <>
      <CardText variant="subheading" weight="bold">
        {title}
      </CardText>
      {ratings && (
        <View
          className="flex-row flex-wrap items-center"
          style={{ columnGap: toPoints(16), rowGap: toPoints(8) }}
        >
          {status && <StatusBadge status={status} />}
          <CardText variant="caption" color="secondary">
            {t('share.ratings', {
              cost: t(`costs.${ratings.cost}`),
              evidence: t(`evidence.${ratings.evidence}`),
            })}
          </CardText>
        </View>
      )}
    </>
  );
}
