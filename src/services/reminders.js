import { addDays, getEpochDay } from '@quickfire/domain';
import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getPermissionStatus } from './support/permissionStatus';

const CHANNEL_ID = 'reminders';
// A daily trigger cannot skip a date, so each date has its own notification. iOS keeps at most 64.
const SCHEDULED_DATE_COUNT = 30;
// iOS rejects a trigger whose time has passed when the native call runs.
const MIN_LEAD_TIME_MS = 1000;
const MESSAGES = [
  { title: 'Got seven minutes?', body: 'Today’s challenge is ready when you are.' },
  { title: 'Time to move', body: 'No equipment needed, just you and a bit of floor.' },
  { title: 'A fresh challenge is here', body: 'Twelve moves, thirty seconds each.' },
  { title: 'Light today’s flame', body: 'One quick workout is all it takes.' },
  { title: 'Take a break that counts', body: 'Seven minutes from now, you’ll be glad you did.' },
];

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Workout reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function scheduleNotification(localDate, timeMs) {
  return Notifications.scheduleNotificationAsync({
    identifier: `reminder-${localDate}`,
    content: { ...MESSAGES[getEpochDay(localDate) % MESSAGES.length], sound: true },
    trigger: { type: 'date', date: timeMs, channelId: CHANNEL_ID },
  });
}

export function createReminders({ clock }) {
  const mutex = new Mutex();

  async function replaceNotifications(time, skippedDates) {
    await createChannel();
    await Notifications.cancelAllScheduledNotificationsAsync();
    const currentDate = clock.getLocalDate();
    for (let dayOffset = 0; dayOffset < SCHEDULED_DATE_COUNT; dayOffset += 1) {
      const localDate = addDays(currentDate, dayOffset);
      const timeMs = clock.getTimeMs(localDate, time);
      const isAhead = timeMs >= clock.getNowMs() + MIN_LEAD_TIME_MS;
      if (isAhead && !skippedDates.has(localDate)) await scheduleNotification(localDate, timeMs);
    }
  }

  return {
    getPermission: async () => getPermissionStatus(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await createChannel();
      const ios = { allowAlert: true, allowSound: true };
      return getPermissionStatus(await Notifications.requestPermissionsAsync({ ios }));
    },

    /** Replaces all reminders with one a day at `time` ('HH:mm'), except on `skippedDates`. */
    schedule: (time, { skippedDates = [] } = {}) =>
      mutex.runExclusive(() => replaceNotifications(time, new Set(skippedDates))),

    cancel: () => mutex.runExclusive(Notifications.cancelAllScheduledNotificationsAsync),
  };
}
