import { useMemo } from 'react';
import { hasRecentCompletion } from '@/domain/actions/queries';
import { hasActiveReminder } from '@/domain/actions/reminders';
import {
  addActions,
  editAction,
  removeAction,
  removeUneditedActions,
  restoreAction,
  type ActionFields,
  type NewAction,
} from '@/domain/actions/updates';
import type { ActionEntry, RecordsUpdate } from '@/domain/records/types';
import { showToast } from './showToast';
import { useAppStore, useServices } from './useAppContext';
import { useAppNavigation } from './useAppNavigation';
import { useTranslator } from './useLanguage';

/** Changes to the action list, with their toasts. A boolean result is true if the change was saved. */
interface ActionCommands {
  addItem(contentId: string): Promise<void>;
  /** `newActions` must not be in the list yet, because Undo removes them all. */
  addItems(newActions: NewAction[]): Promise<boolean>;
  saveAction(entry: ActionEntry, fields: ActionFields): Promise<boolean>;
  toggleDone(entry: ActionEntry): Promise<void>;
  deleteAction(entry: ActionEntry): Promise<void>;
}

export function useActionCommands(): ActionCommands {
  const t = useTranslator();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const { clock, systemSettings } = useServices();

  return useMemo(() => {
    const { updateRecords } = store;
    const createUndo = (update: RecordsUpdate) => ({
      label: t('common.undo'),
      onPress: () => updateRecords(update),
    });

    /** Requests permission, then warns if the reminder of `contentId` has no notification. */
    async function activateReminder(contentId: string): Promise<void> {
      await store.requestReminderPermission();
      if (store.state.getState().reminderStatus.blockedItemIds.includes(contentId)) {
        showToast({
          icon: 'notifications-off-outline',
          message: t('reminders.off'),
          action: {
            label: t('common.openSettings'),
            onPress: systemSettings.openNotificationSettings,
          },
        });
      }
    }

    return {
      async addItem(contentId) {
        if (await updateRecords(addActions([{ contentId }]))) {
          showToast({
            icon: 'checkmark-circle-outline',
            message: t('actions.added', { count: 1 }),
            action: {
              label: t('actions.setReminder'),
              onPress: () => navigation.navigate('ActionEditor', { contentId }, { pop: true }),
            },
          });
        }
      },

      async addItems(newActions) {
        if (!(await updateRecords(addActions(newActions)))) {
          return false;
        }
        const contentIds = newActions.map(action => action.contentId);
        showToast({
          icon: 'checkmark-circle-outline',
          message: t('actions.added', { count: newActions.length }),
          action: createUndo(removeUneditedActions(contentIds)),
        });
        if (newActions.some(action => action.reminderAt)) {
          await store.requestReminderPermission();
        }
        return true;
      },

      async saveAction(entry, fields) {
        const isSaved = await updateRecords(editAction(entry.id, fields));
        if (isSaved && hasActiveReminder({ ...entry, ...fields })) {
          await activateReminder(entry.contentId);
        }
        return isSaved;
      },

      async toggleDone(entry) {
        // A completed row is replaced by the next one, which the second half of a double tap would hit.
        if (
          hasRecentCompletion(store.state.getState().records.actionEntries, clock.getCurrentTime())
        ) {
          return;
        }
        const status = entry.status === 'done' ? 'todo' : 'done';
        if ((await updateRecords(editAction(entry.id, { status }))) && status === 'done') {
          showToast({
            icon: 'checkmark-done-outline',
            message: t('actions.markedDone'),
            action: createUndo(editAction(entry.id, { status: entry.status })),
          });
        }
      },

      async deleteAction(entry) {
        if (await updateRecords(removeAction(entry.id))) {
          showToast({
            icon: 'trash-outline',
            message: t('actions.deleted'),
            action: createUndo(restoreAction(entry)),
          });
        }
      },
    };
  }, [clock, navigation, store, systemSettings, t]);
}
