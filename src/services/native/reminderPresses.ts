import notifee, { EventType, type Event } from '@notifee/react-native';
import type { ReminderScheduler } from '../types';

/** The press that launches the app can arrive twice: as the initial notification and as an event. */
const DEDUPLICATION_INTERVAL_MS = 5000;

/**
 * Registers Notifee's event handlers and returns the function that subscribes to presses.
 * The latest press without a listener is delivered to the next one that subscribes.
 */
export function observeReminderPresses(): ReminderScheduler['subscribeToPresses'] {
  const listeners = new Set<(entryId: string) => void>();
  let lastPress: { entryId: string; timestamp: number } | undefined;
  let pendingEntryId: string | undefined;

  function receivePress(entryId: string | undefined): void {
    const timestamp = Date.now();
    const isDuplicate =
      lastPress !== undefined &&
      lastPress.entryId === entryId &&
      timestamp - lastPress.timestamp < DEDUPLICATION_INTERVAL_MS;
    if (entryId && !isDuplicate) {
      lastPress = { entryId, timestamp };
      pendingEntryId = entryId;
      deliverPendingPress();
    }
  }

  function deliverPendingPress(): void {
    const entryId = pendingEntryId;
    if (entryId && listeners.size > 0) {
      pendingEntryId = undefined;
      listeners.forEach(listener => listener(entryId));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      receivePress(detail.notification?.id);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee.getInitialNotification().then(initial => receivePress(initial?.notification.id));

  return listener => {
    listeners.add(listener);
    deliverPendingPress();
    return () => {
      listeners.delete(listener);
    };
  };
}
