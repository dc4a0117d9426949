import type { ReactNode } from 'react';
import { GroupedList } from '@/components/common/GroupedList';
import { EntryRow } from '@/components/content/EntryRow';
import { getCommonEmergencies, getCommonScenarios } from '@/domain/content/suggestions';
import type { Scenario } from '@/domain/content/types';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';

export function Suggestions(): ReactNode {
  const t = useTranslator();
  const library = useLibrary();
  return (
    <GroupedList<Scenario>
      sections={[
        {
          key: 'situations',
          title: t('search.commonSituations'),
          rows: getCommonScenarios(library),
        },
        {
          key: 'emergencies',
          title: t('search.commonEmergencies'),
          titleColor: 'danger',
          rows: getCommonEmergencies(library),
        },
      ]}
      getRowKey={scenario => scenario.id}
      renderRow={scenario => <EntryRow entry={scenario} />}
    />
  );
}
