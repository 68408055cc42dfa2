import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  dismissAllNotificationsAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderPermission, Reminders } from '../reminders';

const CHANNEL_ID = 'weekly-reminders';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Weekly reminders',
    importance: AndroidImportance.DEFAULT,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  return (await getNotificationChannelAsync(CHANNEL_ID))?.importance === AndroidImportance.NONE;
}

async function getPermission(): Promise<ReminderPermission> {
  const { status, canAskAgain } = await getPermissionsAsync();
  // Android 13 and later report `denied` before the first prompt too.
  if (status !== 'granted') return canAskAgain ? 'undetermined' : 'denied';
  return (await isChannelBlocked()) ? 'denied' : 'granted';
}

/** A calendar trigger follows the device's time zone. Android offers only a fixed instant. */
function createTrigger(date: Date): NotificationTriggerInput {
  if (Platform.OS === 'android') {
    return { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID };
  }
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

/** Without a handler, a notification that is due while the app is open is discarded. */
function enableForegroundDisplay(): void {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
}

export const nativeReminders: Reminders = {
  permission: getPermission,

  async requestPermission() {
    // Android 13 and later show the prompt only after a channel exists.
    await createChannel();
    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return getPermission();
  },

  async schedule(items) {
    enableForegroundDisplay();
    await createChannel();
    for (const { id, date, body } of items) {
      await scheduleNotificationAsync({
        identifier: id,
        content: { body, sound: true },
        trigger: createTrigger(date),
      });
    }
  },

  cancelAll: () => cancelAllScheduledNotificationsAsync(),

  dismissDelivered: () => dismissAllNotificationsAsync(),

  addTapListener(listener) {
    const subscription = addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },
};
