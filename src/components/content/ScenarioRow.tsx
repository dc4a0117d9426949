import type { ReactNode } from 'react';
import type { Scenario } from '@/domain/content/types';
import { useTranslator } from '@/hooks/useLanguage';
import { useDoneCount } from '@/hooks/useRecords';
import { ProgressBar } from '../common/ProgressBar';
import { EntryRow } from './EntryRow';

export function ScenarioRow({ scenario }: { scenario: Scenario }): ReactNode {
  const t = useTranslator();
  const doneCount = useDoneCount(scenario.itemIds);
  if (scenario.isEmergency) {
    return <EntryRow entry={scenario} subtitle={t('content.emergency')} />;
  }
  if (doneCount === 0) {
    return (
      <EntryRow
        entry={scenario}
        subtitle={t('content.itemCount', { count: scenario.itemIds.length })}
      />
    );
  }
  return (
    <EntryRow entry={scenario}>
      <ScenarioProgress scenario={scenario} />
    </EntryRow>
  );
}

export function ScenarioProgress({ scenario }: { scenario: Scenario }): ReactNode {
  const t = useTranslator();
  const doneCount = useDoneCount(scenario.itemIds);
  const totalCount = scenario.itemIds.length;
  return (
    <ProgressBar
      ratio={doneCount / totalCount}
      label={t('content.doneProgress', { doneCount, totalCount })}
    />
  );
}
