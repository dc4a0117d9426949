import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { matchLanguage } from '@/domain/content/language';
import { getTranslator } from '@/i18n/translator';
import { COLORS } from '@/theme/colors';
import type { PermissionStatus, ReminderScheduler } from '../types';
import { device } from './device';
import { observeReminderPresses } from './reminderPresses';

const CHANNEL_ID = 'reminders';

export function createReminderScheduler(): ReminderScheduler {
  return {
    scheduleReminder,
    cancelReminder: notificationId => notifee.cancelTriggerNotification(notificationId),
    cancelAllReminders: () => notifee.cancelAllNotifications(),
    getPermissionStatus,
    async requestPermission() {
      await notifee.requestPermission();
      return getPermissionStatus();
    },
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    getExactAlarmStatus,
    subscribeToPresses: observeReminderPresses(),
  };
}

/** Notifee replaces a trigger that has the same id. Cancelling it first would race on Android. */
async function scheduleReminder(
  entryId: string,
  fireAt: Date,
  title: string,
  body: string,
): Promise<string> {
  await createChannel();
  // Without the permission, Notifee drops an exact alarm and reports no error.
  const alarmType =
    (await getExactAlarmStatus()) === 'granted'
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  return notifee.createTriggerNotification(
    {
      id: entryId,
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        category: AndroidCategory.REMINDER,
        smallIcon: 'ic_notification',
        color: COLORS.light.primary,
        pressAction: { id: 'default' },
        // Android 7 has no channels and reads these two from the notification.
        importance: AndroidImportance.HIGH,
        sound: 'default',
      },
      ios: { sound: 'default' },
    },
    { type: TriggerType.TIMESTAMP, timestamp: fireAt.getTime(), alarmManager: { type: alarmType } },
  );
}

/** Creates or renames the channel. System settings show its name, so it is in the device's language. */
async function createChannel(): Promise<void> {
  const t = getTranslator(matchLanguage(device.getLanguageTags()));
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: t('reminders.title'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID)) ? 'granted' : 'denied';
}

async function getExactAlarmStatus(): Promise<PermissionStatus> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'denied' : 'granted';
}
