import type { ReactNode } from 'react';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useLanguage';
import { useHasUnreadableData } from '@/hooks/useRecords';
import { Notice } from './Notice';

/** Offers Retry while any stored data is unreadable. */
export function StorageNotice(): ReactNode {
  const t = useTranslator();
  const store = useAppStore();
  const hasUnreadableData = useHasUnreadableData();
  return (
    hasUnreadableData && (
      <Notice
        icon="alert-circle-outline"
        title={t('common.readFailed')}
        message={t('common.readFailedDetail')}
        action={{ label: t('common.retry'), onPress: store.loadData }}
      />
    )
  );
}
