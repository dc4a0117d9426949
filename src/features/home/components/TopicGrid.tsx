import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Card } from '@/components/common/Card';
import { TintedIcon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { TOPICS } from '@/domain/content/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslator } from '@/hooks/useLanguage';
import { useTokens } from '@/hooks/useTokens';
import { TOPIC_COLORS } from '@/theme/colors';
import { TOPIC_ICONS } from '@/theme/icons';

/** Fits the longest label at the default text size. Larger text gives fewer columns. */
const MIN_TILE_WIDTH = 60;

export function TopicGrid(): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const { fontScale } = useTokens();
  return (
    <Card className="flex-row flex-wrap justify-evenly px-1 py-1.5">
      {TOPICS.map(topic => (
        <Pressable
          key={topic}
          role="button"
          aria-label={t(`topics.${topic}`)}
          onPress={() => navigation.navigate('Topic', { topic })}
          className="w-1/4 items-center gap-1.5 py-2 active:opacity-60"
          style={{ minWidth: MIN_TILE_WIDTH * fontScale }}
        >
          <TintedIcon
            name={`${TOPIC_ICONS[topic]}-outline`}
            color={TOPIC_COLORS[topic]}
            size={44}
          />
          <Text variant="caption" maxFontSizeMultiplier={1.3} className="text-center">
            {t(`topics.${topic}Short`)}
          </Text>
        </Pressable>
      ))}
    </Card>
  );
}
