import type { ReactNode } from 'react';
import { TOPICS, type TopicKey } from '@/domain/content/types';
import { useTranslator } from '@/hooks/useLanguage';
import { Chip, ChipRow } from '../common/Chip';

interface TopicFilterProps {
  /** Null selects all topics. */
  selectedTopic: TopicKey | null;
  onSelect: (topic: TopicKey | null) => void;
}

export function TopicFilter({ selectedTopic, onSelect }: TopicFilterProps): ReactNode {
  const t = useTranslator();
  return (
    <ChipRow>
      <Chip
        label={t('common.all')}
        isSelected={selectedTopic === null}
        onPress={() => onSelect(null)}
      />
      {TOPICS.map(topic => (
        <Chip
          key={topic}
          label={t(`topics.${topic}Short`)}
          isSelected={topic === selectedTopic}
          onPress={() => onSelect(topic)}
        />
      ))}
    </ChipRow>
  );
}
