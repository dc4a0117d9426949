import type { PermissionStatus, ReminderScheduler } from '@/services/types';
import type { PreviewOptions } from '../previewOptions';
import { clearSystemBanners, showSystemBanner } from './showSystemBanner';

const ITEM_KEY = 'preview:reminders';
const POLL_INTERVAL_MS = 1000;

interface Reminder {
  entryId: string;
  fireAtMs: number;
  title: string;
  body: string;
}

const readReminders = (): Reminder[] => JSON.parse(localStorage.getItem(ITEM_KEY) ?? '[]');
const writeReminders = (reminders: Reminder[]): void =>
  localStorage.setItem(ITEM_KEY, JSON.stringify(reminders));
const removeReminder = (entryId: string): void =>
  writeReminders(readReminders().filter(reminder => reminder.entryId !== entryId));

/** Keeps reminders across reloads, and shows a due one as a banner that can be pressed. */
export function createBrowserReminders(options: PreviewOptions): ReminderScheduler {
  const pressListeners = new Set<(entryId: string) => void>();
  const getPermissionStatus = async (): Promise<PermissionStatus> =>
    options.isDenied('notifications') ? 'denied' : 'granted';

  setInterval(() => {
    for (const { entryId, title, body } of readReminders().filter(
      reminder => reminder.fireAtMs <= Date.now(),
    )) {
      removeReminder(entryId);
      showSystemBanner(title, body, () => pressListeners.forEach(listener => listener(entryId)));
    }
  }, POLL_INTERVAL_MS);

  return {
    async scheduleReminder(entryId, fireAt, title, body) {
      removeReminder(entryId);
      writeReminders([...readReminders(), { entryId, fireAtMs: fireAt.getTime(), title, body }]);
      return entryId;
    },
    cancelReminder: async notificationId => removeReminder(notificationId),
    async cancelAllReminders() {
      writeReminders([]);
      clearSystemBanners();
    },
    getPermissionStatus,
    requestPermission: getPermissionStatus,
    getScheduledIds: async () => readReminders().map(reminder => reminder.entryId),
    getExactAlarmStatus: async () => (options.isDenied('exactAlarms') ? 'denied' : 'granted'),
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
