import { useMemo, useState, type ReactNode } from 'react';
import { ReminderNotice } from '@/components/actions/ReminderNotice';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { CheckMark } from '@/components/common/CheckMark';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { FieldError } from '@/components/common/TextField';
import type { ExportFile } from '@/domain/backup/exportFile';
import {
  countSupersededActions,
  importBackup,
  previewImport,
  type ImportMode,
} from '@/domain/backup/importBackup';
import { useAppStore, useSelector } from '@/hooks/useAppContext';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { formatDate } from '@/i18n/dates';
import { RecordCounts } from './RecordCounts';

const IMPORT_MODES: ImportMode[] = ['merge', 'replace'];

/** Previews a validated backup, imports it in the chosen mode, and shows the summary. */
export function ImportSheet({
  backup,
  onClose,
}: {
  backup: ExportFile;
  onClose: () => void;
}): ReactNode {
  const t = useTranslator();
  const library = useLibrary();
  const store = useAppStore();
  const records = useSelector(state => state.records);
  const [mode, setMode] = useState<ImportMode>('merge');
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed' | 'imported'>('idle');
  const { droppedCount } = useMemo(() => previewImport(backup, library), [backup, library]);
  const supersededCount = countSupersededActions(records, backup);
  const supersededNotice = mode === 'merge' && supersededCount > 0 && (
    <Notice icon="git-merge-outline" message={t('backup.superseded', { count: supersededCount })} />
  );

  async function runImport(): Promise<void> {
    setStatus('saving');
    const isSaved = await store.updateRecords(importBackup(backup, mode));
    // On a new phone, the imported reminders are the first ones, so permission has not been requested.
    if (isSaved && store.state.getState().reminderStatus.blockedItemIds.length > 0) {
      await store.requestReminderPermission();
    }
    setStatus(isSaved ? 'imported' : 'failed');
  }

  if (status === 'imported') {
    return (
      <Sheet
        title={t('backup.imported')}
        footer={<Button label={t('common.done')} onPress={onClose} />}
        onClose={onClose}
      >
        <RecordCounts backup={backup} />
        {droppedCount > 0 && (
          <Notice
            icon="information-circle-outline"
            message={t('backup.dropped', { count: droppedCount })}
          />
        )}
        {supersededNotice}
        {droppedCount === 0 && !supersededNotice && (
          <Text color="secondary">{t('backup.noneDropped')}</Text>
        )}
        <ReminderNotice />
      </Sheet>
    );
  }

  const footer = (
    <>
      {status === 'failed' && <FieldError message={t('backup.importFailed')} />}
      <Button
        label={t(`backup.${mode}Confirm`)}
        variant={mode === 'replace' ? 'danger' : 'primary'}
        isBusy={status === 'saving'}
        onPress={runImport}
      />
    </>
  );
  return (
    <Sheet
      title={t('backup.previewTitle', {
        date: formatDate(backup.exportedAt, 'date', library.language),
      })}
      footer={footer}
      onClose={onClose}
    >
      <RecordCounts backup={backup} />
      {supersededNotice}
      <RowGroup role="radiogroup">
        {IMPORT_MODES.map(option => (
          <ListRow
            key={option}
            role="radio"
            aria-checked={option === mode}
            title={t(`backup.${option}`)}
            subtitle={t(`backup.${option}Detail`)}
            trailing={<CheckMark isChecked={option === mode} />}
            onPress={() => setMode(option)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
