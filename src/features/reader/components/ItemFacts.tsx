import { clsx } from 'clsx';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { EvidenceBars } from '@/components/content/EvidenceBars';
import { COSTS, EVIDENCE_LEVELS, type AdviceItem } from '@/domain/content/types';
import { useTranslator } from '@/hooks/useLanguage';
import { useIsCompact } from '@/hooks/useLayout';
import { ScaleSheet, type Scale } from './ScaleSheet';

/** An item's cost, effort and evidence. Cost and evidence open an explanation of their scales. */
export function ItemFacts({ item }: { item: AdviceItem }): ReactNode {
  const t = useTranslator();
  const isCompact = useIsCompact();
  const [openScale, setOpenScale] = useState<Scale | null>(null);
  const divider = <View className={clsx('bg-border', isCompact ? 'h-px' : 'my-3 w-px')} />;

  const costScale: Scale = {
    title: t('costs.scaleTitle'),
    note: t('costs.scaleNote'),
    levels: COSTS.map(cost => ({
      name: t(`costs.${cost}`),
      meaning: t(`costs.${cost}Meaning`),
      isCurrent: cost === item.cost,
    })),
  };
  const evidenceScale: Scale = {
    title: t('evidence.scaleTitle'),
    note: t('evidence.scaleNote'),
    levels: EVIDENCE_LEVELS.map(evidence => ({
      name: t(`evidence.${evidence}`),
      meaning: t(`evidence.${evidence}Meaning`),
      isCurrent: evidence === item.evidence,
      symbol: <EvidenceBars evidence={evidence} color="primary" />,
    })),
  };

  return (
    <Card className={clsx('-mt-1', !isCompact && 'flex-row')}>
      <Fact label={t('content.cost')} onPress={() => setOpenScale(costScale)}>
        <Text weight="semibold">{t(`costs.${item.cost}`)}</Text>
      </Fact>
      {divider}
      <Fact label={t('content.effort')}>
        <Text
          weight="semibold"
          className={clsx('shrink', isCompact ? 'text-right' : 'text-center')}
        >
          {item.effort}
        </Text>
      </Fact>
      {divider}
      <Fact label={t('content.evidence')} onPress={() => setOpenScale(evidenceScale)}>
        <EvidenceBars evidence={item.evidence} color="primary" />
        <Text weight="semibold" color="primary">
          {t(`evidence.${item.evidence}`)}
        </Text>
      </Fact>
      {openScale && <ScaleSheet scale={openScale} onClose={() => setOpenScale(null)} />}
    </Card>
  );
}

function Fact({
  label,
  onPress,
  children,
}: PropsWithChildren<{ label: string; onPress?: () => void }>): ReactNode {
  const isCompact = useIsCompact();
  const className = clsx(
    'items-center py-2.5',
    isCompact ? 'flex-row justify-between gap-3 px-3.5' : 'min-w-[28%] grow gap-0.5 px-2',
  );
  const content = (
    <>
      <View className="flex-row items-center gap-1">
        <Text variant="caption" color="tertiary">
          {label}
        </Text>
        {onPress && <Icon name="information-circle-outline" color="tertiary" size={14} />}
      </View>
      <View className="max-w-full shrink flex-row items-center gap-1">{children}</View>
    </>
  );
  return onPress ? (
    <Pressable role="button" onPress={onPress} className={clsx(className, 'active:opacity-60')}>
      {content}
    </Pressable>
  ) : (
    <View accessible className={clsx(className, 'shrink')}>
      {content}
    </View>
  );
}
