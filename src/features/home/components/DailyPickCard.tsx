import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { GradientFill } from '@/components/common/GradientFill';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { ItemBadges } from '@/components/content/ItemBadges';
import { getEntryTopic } from '@/domain/content/library';
import { getLeadText } from '@/domain/content/markdown';
import type { AdviceItem } from '@/domain/content/types';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { useOpenContent } from '@/hooks/useOpenContent';
import { useTokens } from '@/hooks/useTokens';
import { TOPIC_ICONS } from '@/theme/icons';

export function DailyPickCard({ item }: { item: AdviceItem }): ReactNode {
  const t = useTranslator();
  const { colors } = useTokens();
  const openContent = useOpenContent();
  const topic = getEntryTopic(useLibrary(), item);
  return (
    <Pressable
      role="button"
      onPress={() => openContent(item.id)}
      className="overflow-hidden rounded-sheet bg-hero-start active:opacity-90"
    >
      <GradientFill startColor={colors['hero-start']} endColor={colors['hero-end']} />
      <View className="absolute -right-6 -top-6">
        <Icon name={TOPIC_ICONS[topic]} color="hero-overlay" size={140} />
      </View>
      <View className="gap-2 p-[18px]">
        <View className="flex-row items-center gap-1.5">
          <Icon name="sunny" color="on-hero-secondary" size={15} />
          <Text variant="caption" weight="semibold" color="on-hero-secondary" className="flex-1">
            {t('home.dailyPick')} · {t(`topics.${topic}`)}
          </Text>
        </View>
        <Text variant="hero" weight="bold" color="on-hero">
          {item.title}
        </Text>
        <Text color="on-hero-secondary" numberOfLines={2}>
          {getLeadText(item.body)}
        </Text>
        <View className="flex-row items-center justify-between gap-3 pt-0.5">
          <ItemBadges item={item} tone="hero" />
          <View className="h-9 w-9 items-center justify-center rounded-full bg-on-hero">
            <Icon name="arrow-forward" color="hero-start" />
          </View>
        </View>
      </View>
    </Pressable>
  );
}
