import { useMemo, useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { CheckMark } from '@/components/common/CheckMark';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { FieldError } from '@/components/common/TextField';
import type { ExportFile } from '@/domain/backup/exportFile';
import { importBackup, previewImport, type ImportMode } from '@/domain/backup/importBackup';
import { useAppStore } from '@/hooks/useAppContext';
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
  const { updateRecords } = useAppStore();
  const [mode, setMode] = useState<ImportMode>('merge');
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed' | 'imported'>('idle');
  const { droppedCount } = useMemo(() => previewImport(backup, library), [backup, library]);

  async function runImport(): Promise<void> {
    setStatus('saving');
    setStatus((await updateRecords(importBackup(backup, mode))) ? 'imported' : 'failed');
  }

  if (status === 'imported') {
    return (
      <Sheet
        title={t('backup.imported')}
        footer={<Button label={t('common.done')} onPress={onClose} />}
        onClose={onClose}
      >
        <RecordCounts backup={backup} />
        {droppedCount > 0 ? (
          <Notice
            icon="information-circle-outline"
            message={t('backup.dropped', { count: droppedCount })}
          />
        ) : (
          <Text color="secondary">{t('backup.noneDropped')}</Text>
        )}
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
