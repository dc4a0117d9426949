import notifee from '@notifee/react-native';
import { Linking } from 'react-native';
import { systemSettings } from '@/services/native/systemSettings';
import { setPlatform } from './support/setPlatform';

// Notifee's own mock lacks openAlarmPermissionSettings.
jest.mock('@notifee/react-native', () => ({
  openAlarmPermissionSettings: jest.fn(),
  openNotificationSettings: jest.fn(),
}));

/** Buttons use these methods directly as `onPress`, which passes an event. */
const PRESS_EVENT = { nativeEvent: {} };
const { openNotificationSettings, openExactAlarmSettings, openAppSettings } = systemSettings;

beforeEach(() => jest.clearAllMocks());

test('Android 8 opens the notification settings of the app', async () => {
  setPlatform('android', 26);

  await openNotificationSettings(PRESS_EVENT);

  expect(notifee.openNotificationSettings).toHaveBeenCalledWith();
});

test.each([
  ['ios', '26.0'],
  ['android', 25],
])('%s %s opens the app settings for notifications', async (os, version) => {
  setPlatform(os, version);

  await openNotificationSettings(PRESS_EVENT);

  expect(Linking.openSettings).toHaveBeenCalledWith();
});

test('the exact-alarm settings open through Notifee', async () => {
  await openExactAlarmSettings(PRESS_EVENT);

  expect(notifee.openAlarmPermissionSettings).toHaveBeenCalledWith();
});

test('the app settings open through Linking', async () => {
  await openAppSettings(PRESS_EVENT);

  expect(Linking.openSettings).toHaveBeenCalledWith();
});
