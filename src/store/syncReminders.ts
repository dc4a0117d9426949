import { compareByDueOrder, getVisibleActions } from '@/domain/actions/queries';
import { hasActiveReminder, type ActionWithReminder } from '@/domain/actions/reminders';
import { getEntry, getPublicTitle, type Library } from '@/domain/content/library';
import type { ActionEntry } from '@/domain/records/types';
import { getTranslator } from '@/i18n/translator';
import type { ReminderScheduler } from '@/services/types';

/** Android's limit on pending triggers. The iOS limit is 64. */
const MAX_SCHEDULED_REMINDERS = 50;

export interface ReminderStatus {
  /** Items whose future reminder has no notification, because of denied permission or a scheduler error. */
  blockedItemIds: string[];
  /** Items whose reminder is scheduled without the exact-alarm permission. */
  inexactItemIds: string[];
}

interface ReminderSync {
  /** Makes the scheduled notifications match `entries`. Returns the entries with their `notificationId` and never rejects. */
  syncReminders(
    entries: ActionEntry[],
    library: Library,
    now: Date,
  ): Promise<{ entries: ActionEntry[]; status: ReminderStatus }>;
  /** Makes the next sync schedule every reminder again. The system can drop alarms that it still lists. */
  clearCache(): void;
}

export function createReminderSync(scheduler: ReminderScheduler): ReminderSync {
  /** The time and text of each scheduled notification, by entry id. */
  const signatures = new Map<string, string>();

  /** Resolves to false if the scheduler throws. */
  async function scheduleEntry(
    entry: ActionWithReminder,
    library: Library,
    isScheduled: boolean,
  ): Promise<boolean> {
    const t = getTranslator(library.language);
    const signature = `${entry.reminderAt} ${entry.contentId} ${library.language}`;
    if (isScheduled && signatures.get(entry.id) === signature) {
      return true;
    }
    const title = getPublicTitle(getEntry(library, entry.contentId), t('reminders.neutralTitle'));
    try {
      await scheduler.scheduleReminder(
        entry.id,
        new Date(entry.reminderAt),
        title,
        t('reminders.notificationBody'),
      );
      signatures.set(entry.id, signature);
      return true;
    } catch {
      // The notification that was not replaced must not fire at a previous `reminderAt`.
      const previousSignature = signatures.get(entry.id);
      if (previousSignature && !previousSignature.startsWith(entry.reminderAt)) {
        await scheduler.cancelReminder(entry.id);
      }
      return false;
    }
  }

  /** Schedules `nextEntries` and cancels every other notification except those of `dueEntries`. */
  async function updateScheduler(
    nextEntries: ActionWithReminder[],
    dueEntries: ActionEntry[],
    library: Library,
  ): Promise<ReminderStatus> {
    const isGranted = (await scheduler.getPermissionStatus()) === 'granted';
    const scheduledIds = await scheduler.getScheduledIds();
    const retainedIds = new Set(getIds(isGranted ? [...nextEntries, ...dueEntries] : dueEntries));
    for (const id of scheduledIds.filter(scheduledId => !retainedIds.has(scheduledId))) {
      await scheduler.cancelReminder(id);
    }
    const isExact = (await scheduler.getExactAlarmStatus()) === 'granted';
    const status: ReminderStatus = { blockedItemIds: [], inexactItemIds: [] };
    for (const entry of nextEntries) {
      const isScheduled =
        isGranted && (await scheduleEntry(entry, library, scheduledIds.includes(entry.id)));
      if (!isScheduled) {
        status.blockedItemIds.push(entry.contentId);
      } else if (!isExact) {
        status.inexactItemIds.push(entry.contentId);
      }
    }
    return status;
  }

  return {
    async syncReminders(entries, library, now) {
      const nowTimestamp = now.toISOString();
      const activeEntries = getVisibleActions(entries, library).filter(hasActiveReminder);
      // A due notification can still be undelivered, so it is left as it is.
      const dueEntries = activeEntries.filter(
        entry => entry.reminderAt <= nowTimestamp && entry.notificationId !== null,
      );
      const nextEntries = activeEntries
        .filter(entry => entry.reminderAt > nowTimestamp)
        .sort(compareByDueOrder)
        .slice(0, MAX_SCHEDULED_REMINDERS);
      const status = await updateScheduler(nextEntries, dueEntries, library).catch(() => ({
        blockedItemIds: nextEntries.map(entry => entry.contentId),
        inexactItemIds: [],
      }));

      const dueIds = new Set(getIds(dueEntries));
      const scheduledIds = new Set(
        getIds(nextEntries.filter(entry => !status.blockedItemIds.includes(entry.contentId))),
      );
      const syncedEntries = entries.map(entry => {
        const notificationId = scheduledIds.has(entry.id) ? entry.id : null;
        return dueIds.has(entry.id) || entry.notificationId === notificationId
          ? entry
          : { ...entry, notificationId };
      });
      return { entries: syncedEntries, status };
    },
    clearCache: () => signatures.clear(),
  };
}

function getIds(entries: ActionEntry[]): string[] {
  return entries.map(entry => entry.id);
}
