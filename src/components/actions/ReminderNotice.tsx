import type { ReactNode } from 'react';
import { useSelector, useServices } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useLanguage';
import { Notice } from '../common/Notice';

/** Warns that reminders are off or can be late: for one entry, or for any if `entryId` is omitted. */
export function ReminderNotice({ entryId }: { entryId?: string }): ReactNode {
  const t = useTranslator();
  const { systemSettings } = useServices();
  const { blockedEntryIds, isInexact } = useSelector(state => state.reminderStatus);
  const label = t('common.openSettings');

  if (entryId ? blockedEntryIds.includes(entryId) : blockedEntryIds.length > 0) {
    return (
      <Notice
        icon="notifications-off-outline"
        title={t('reminders.off')}
        action={{ label, onPress: systemSettings.openNotificationSettings }}
      />
    );
  }
  return (
    isInexact && (
      <Notice
        icon="alarm-outline"
        title={t('reminders.inexact')}
        message={t('reminders.inexactDetail')}
        action={{ label, onPress: systemSettings.openExactAlarmSettings }}
      />
    )
  );
}
