import type { ReactNode } from 'react';
import { Text } from '@/components/common/Text';
import { EntryRow } from '@/components/content/EntryRow';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { EntryListLayout } from '../components/EntryListLayout';

export function GlossaryScreen(): ReactNode {
  const t = useTranslator();
  const { terms } = useLibrary();
  return (
    <EntryListLayout
      title={t('chapters.glossary')}
      entries={terms}
      renderRow={term => (
        <EntryRow entry={term} leading={null}>
          <Text variant="caption" color="tertiary" numberOfLines={2}>
            {term.definition}
          </Text>
        </EntryRow>
      )}
    />
  );
}
