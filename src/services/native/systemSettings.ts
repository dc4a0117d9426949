import notifee from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { SystemSettings } from '../types';

/** Android 8, the first version with a notification settings page for each app. */
const NOTIFICATION_SETTINGS_API_LEVEL = 26;

export const systemSettings: SystemSettings = {
  openNotificationSettings: () =>
    Platform.OS === 'android' && Platform.Version >= NOTIFICATION_SETTINGS_API_LEVEL
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),
  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  openAppSettings: () => Linking.openSettings(),
};
