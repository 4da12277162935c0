import type { PlannedNotification } from '@tandem/core/alerts';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier } from './types';

const CHANNEL = 'alerts';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android shows its permission question only once the app has a channel. */
async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Alerts and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

// Not by `status`, which on Android says "denied" before anyone has been asked.
function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus) {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

function requestOf({ id, title, body, path, firesAt }: PlannedNotification) {
  return {
    identifier: id,
    content: { title, body, sound: true, data: { path } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(firesAt),
      channelId: CHANNEL,
    },
  } as const;
}

export const notifier: Notifier | null = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async askPermission() {
    await createChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  async schedule(planned) {
    await createChannel();
    const wanted = new Set(planned.map(({ id }) => id));
    // Cancelling only the unwanted leaves no moment in which closing the app would lose them all.
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (!wanted.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    for (const notification of planned) {
      // iOS throws for a time that has passed by the phone's own clock.
      if (Date.parse(notification.firesAt) <= Date.now()) continue;
      await Notifications.scheduleNotificationAsync(requestOf(notification));
    }
  },

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onTap(open) {
    function follow(response: Notifications.NotificationResponse | null) {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open(path);
    }
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
};
