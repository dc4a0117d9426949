import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/domain/content/types';
import type { FactsBlock } from '@/domain/share/types';
import { useTranslator } from '@/hooks/useLanguage';
import { CardText, IconText } from './CardText';
import { toPoints } from './cardTokens';
import { Panel } from './Panel';

export function FactsPanel({ cost, effort, evidence }: FactsBlock): ReactNode {
  const t = useTranslator();
  return (
    <Panel
      fillColor="page"
      borderColor="border"
      className="flex-row flex-wrap"
      style={{ columnGap: toPoints(32), rowGap: toPoints(16), marginBottom: toPoints(16) }}
    >
      <Fact icon="wallet-outline" label={t('content.cost')} value={t(`costs.${cost}`)} />
      <Fact icon="time-outline" label={t('content.effort')} value={effort} />
      <Fact icon="ribbon-outline" label={t('content.evidence')} value={t(`evidence.${evidence}`)} />
    </Panel>
  );
}

function Fact({ icon, label, value }: { icon: IconName; label: string; value: string }): ReactNode {
  return (
    <View className="max-w-full grow">
      <IconText icon={icon} variant="caption" color="secondary" iconColor="accent">
        {label}
      </IconText>
      <CardText weight="semibold">{value}</CardText>
    </View>
  );
}
