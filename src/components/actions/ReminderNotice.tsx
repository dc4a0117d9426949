import type { ReactNode } from 'react';
import { useSelector, useServices } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useLanguage';
import { Notice } from '../common/Notice';

/** Warns that reminders are off or can be late: those of `itemIds`, or any if it is omitted. */
export function ReminderNotice({ itemIds }: { itemIds?: string[] }): ReactNode {
  const t = useTranslator();
  const { systemSettings } = useServices();
  const { blockedItemIds, inexactItemIds } = useSelector(state => state.reminderStatus);
  const isIncluded = (itemId: string) => itemIds?.includes(itemId) ?? true;
  const label = t('common.openSettings');

  if (blockedItemIds.some(isIncluded)) {
    return (
      <Notice
        icon="notifications-off-outline"
        title={t('reminders.off')}
        action={{ label, onPress: systemSettings.openNotificationSettings }}
      />
    );
  }
  return (
    inexactItemIds.some(isIncluded) && (
      <Notice
        icon="alarm-outline"
        title={t('reminders.inexact')}
        message={t('reminders.inexactDetail')}
        action={{ label, onPress: systemSettings.openExactAlarmSettings }}
      />
    )
  );
}
