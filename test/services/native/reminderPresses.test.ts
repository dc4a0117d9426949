import notifee, { EventType } from '@notifee/react-native';
import { observeReminderPresses } from '@/services/native/reminderPresses';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.useFakeTimers();

const listener = jest.fn();

async function startObserving(initialNotificationId) {
  notifee.getInitialNotification.mockResolvedValue(
    initialNotificationId ? { notification: { id: initialNotificationId } } : null,
  );
  const subscribeToPresses = observeReminderPresses();
  await jest.advanceTimersByTimeAsync(0);
  return subscribeToPresses;
}

function emitEvent(id, { type = EventType.PRESS, source = 'onForegroundEvent' } = {}) {
  const [handleEvent] = notifee[source].mock.lastCall;
  handleEvent({ type, detail: { notification: { id } } });
}

beforeEach(() => listener.mockClear());

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a press from %s is delivered',
  async source => {
    const subscribeToPresses = await startObserving();
    subscribeToPresses(listener);

    emitEvent('action-1', { source });

    expect(listener.mock.calls).toEqual([['action-1']]);
  },
);

test.each(['DELIVERED', 'DISMISSED'])('a %s event is ignored', async typeName => {
  const subscribeToPresses = await startObserving();
  subscribeToPresses(listener);

  emitEvent('action-1', { type: EventType[typeName] });

  expect(listener).not.toHaveBeenCalled();
});

test('the press that launched the app is delivered only to the first subscription', async () => {
  const subscribeToPresses = await startObserving('action-1');

  const unsubscribe = subscribeToPresses(listener);
  unsubscribe();
  subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([['action-1']]);
});

test('a launch press that also arrives as a late event is delivered once', async () => {
  const subscribeToPresses = await startObserving('action-1');
  subscribeToPresses(listener);

  jest.advanceTimersByTime(1000);
  emitEvent('action-1');

  expect(listener.mock.calls).toEqual([['action-1']]);
});

test('a press on a later reminder of the same entry is delivered', async () => {
  const subscribeToPresses = await startObserving('action-1');
  subscribeToPresses(listener);

  jest.advanceTimersByTime(60_000);
  emitEvent('action-1');

  expect(listener.mock.calls).toEqual([['action-1'], ['action-1']]);
});

test('a press between two subscriptions is delivered to the second', async () => {
  const subscribeToPresses = await startObserving();
  const unsubscribe = subscribeToPresses(jest.fn());
  unsubscribe();

  emitEvent('action-2', { source: 'onBackgroundEvent' });
  subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([['action-2']]);
});
