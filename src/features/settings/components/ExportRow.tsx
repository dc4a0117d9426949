import { useState, type ReactNode } from 'react';
import { TintedIcon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { serializeBackup } from '@/domain/backup/exportFile';
import { formatDateKey } from '@/domain/dailyPick';
import { showErrorToast, showToast } from '@/hooks/showToast';
import { useAppStore, useSelector, useServices } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useLanguage';
import { useHasUnreadableData } from '@/hooks/useRecords';
import { formatDate } from '@/i18n/dates';

export function ExportRow(): ReactNode {
  const t = useTranslator();
  const store = useAppStore();
  const { clock, files, sharing } = useServices();
  const { language, lastExportedAt } = useSelector(state => state.settings);
  const hasUnreadableData = useHasUnreadableData();
  const [isExporting, setIsExporting] = useState(false);

  async function exportBackup(): Promise<void> {
    if (hasUnreadableData) {
      showErrorToast(t('backup.unreadable'));
      return;
    }
    setIsExporting(true);
    const { records } = store.state.getState();
    const now = clock.getCurrentTime();
    try {
      const uri = await files.writeCacheFile(
        `pocketwise-backup-${formatDateKey(now)}.json`,
        serializeBackup(records, now),
      );
      if ((await sharing.shareFiles([uri], 'application/json')) === 'shared') {
        showToast({ icon: 'checkmark-circle-outline', message: t('backup.exported') });
        await store.updateSettings({ lastExportedAt: now.toISOString() });
      }
    } catch {
      showErrorToast(t('backup.exportFailed'));
    }
    setIsExporting(false);
  }

  return (
    <ListRow
      title={t('backup.export')}
      subtitle={
        lastExportedAt
          ? t('backup.lastExported', { time: formatDate(lastExportedAt, 'date', language) })
          : t('backup.neverExported')
      }
      leading={<TintedIcon name="share-outline" />}
      disabled={isExporting}
      onPress={exportBackup}
    />
  );
}
