import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { getLocales } from 'react-native-localize';
import { createReminderScheduler } from '@/services/native/reminders';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));

notifee.getInitialNotification.mockResolvedValue(null);

const FIRE_AT = new Date('2027-01-09T15:00:00.000Z');
const {
  scheduleReminder,
  cancelReminder,
  cancelAllReminders,
  getPermissionStatus,
  requestPermission,
  getScheduledIds,
  getExactAlarmStatus,
} = createReminderScheduler();

function setSettings({ authorization = 'AUTHORIZED', alarm = 'ENABLED' }) {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[authorization],
    android: { alarm: AndroidNotificationSetting[alarm] },
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  setSettings({});
});

test('a reminder is an audible, pressable notification with the id of its entry', async () => {
  expect(await scheduleReminder('action-1', FIRE_AT, 'Title', 'Body')).toBe('action-1');

  expect(notifee.createTriggerNotification.mock.calls[0]).toMatchObject([
    {
      id: 'action-1',
      title: 'Title',
      body: 'Body',
      android: { channelId: 'reminders', pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    },
    { type: TriggerType.TIMESTAMP, timestamp: 1799506800000 },
  ]);
});

test.each([
  ['en-GB', 'Reminder'],
  ['zh-Hans-CN', '提醒'],
  ['zh-TW', '提醒'],
])('on a device in %s, the channel is named %s', async (languageTag, name) => {
  getLocales.mockReturnValueOnce([{ languageTag }]);

  await scheduleReminder('action-1', FIRE_AT, 'Title', 'Body');

  expect(notifee.createChannel).toHaveBeenCalledWith({
    id: 'reminders',
    name,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
});

describe.each([
  ['ENABLED', 'granted', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['NOT_SUPPORTED', 'granted', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'denied', 'SET_AND_ALLOW_WHILE_IDLE'],
])('the alarm setting %s', (alarm, status, alarmType) => {
  beforeEach(() => setSettings({ alarm }));

  test(`is reported as ${status}`, async () => {
    expect(await getExactAlarmStatus()).toBe(status);
  });

  test(`selects ${alarmType}`, async () => {
    await scheduleReminder('action-1', FIRE_AT, 'Title', 'Body');

    expect(notifee.createTriggerNotification.mock.calls[0][1].alarmManager).toEqual({
      type: AlarmType[alarmType],
    });
  });
});

test.each([
  ['NOT_DETERMINED', 'denied'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('the authorization %s is reported as %s', async (authorization, status) => {
  setSettings({ authorization });

  expect(await getPermissionStatus()).toBe(status);
});

test('a blocked channel is reported as denied', async () => {
  notifee.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await getPermissionStatus()).toBe('denied');
});

test('a permission request resolves to the status after the prompt', async () => {
  setSettings({ authorization: 'DENIED' });
  notifee.requestPermission.mockImplementationOnce(async () => setSettings({}));

  expect(await requestPermission()).toBe('granted');
});

test('the scheduled ids are those of the pending triggers', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValueOnce(['action-1', 'action-2']);

  expect(await getScheduledIds()).toEqual(['action-1', 'action-2']);
});

test('cancelling a reminder removes its trigger', async () => {
  await cancelReminder('action-1');

  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('action-1');
});

test('cancelling all reminders also removes delivered notifications', async () => {
  await cancelAllReminders();

  expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
});
