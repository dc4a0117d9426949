import type { ReactNode } from 'react';
import { ChipRow } from '@/components/common/Chip';
import { TintedIcon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { EvidenceBars } from '@/components/content/EvidenceBars';
import { COSTS, EVIDENCE_LEVELS, TOPICS } from '@/domain/content/types';
import { hasFilters, NO_FILTERS, type SearchFilters } from '@/domain/search/filters';
import { useTranslator } from '@/hooks/useLanguage';
import { TOPIC_COLORS } from '@/theme/colors';
import { TOPIC_ICONS } from '@/theme/icons';
import { FilterChip } from './FilterChip';

interface FilterBarProps {
  filters: SearchFilters;
  resultCount: number;
  onChange: (filters: SearchFilters) => void;
}

export function FilterBar({ filters, resultCount, onChange }: FilterBarProps): ReactNode {
  const t = useTranslator();
  return (
    <ChipRow>
      <FilterChip
        title={t('search.topic')}
        options={TOPICS.map(topic => ({
          value: topic,
          title: t(`topics.${topic}`),
          leading: <TintedIcon name={TOPIC_ICONS[topic]} color={TOPIC_COLORS[topic]} size={32} />,
        }))}
        selectedValues={filters.topics}
        resultCount={resultCount}
        onChange={topics => onChange({ ...filters, topics })}
      />
      <FilterChip
        title={t('content.cost')}
        options={COSTS.map(cost => ({
          value: cost,
          title: t(`costs.${cost}`),
          subtitle: t(`costs.${cost}Meaning`),
        }))}
        selectedValues={filters.costs}
        resultCount={resultCount}
        onChange={costs => onChange({ ...filters, costs })}
      />
      <FilterChip
        title={t('content.evidence')}
        options={EVIDENCE_LEVELS.map(evidence => ({
          value: evidence,
          title: t(`evidence.${evidence}`),
          subtitle: t(`evidence.${evidence}Meaning`),
          leading: <EvidenceBars evidence={evidence} color="secondary" />,
        }))}
        selectedValues={filters.evidenceLevels}
        resultCount={resultCount}
        onChange={evidenceLevels => onChange({ ...filters, evidenceLevels })}
      />
      {hasFilters(filters) && resultCount > 0 && (
        <IconButton
          icon="close"
          label={t('search.clearFilters')}
          color="secondary"
          onPress={() => onChange(NO_FILTERS)}
        />
      )}
    </ChipRow>
  );
}
