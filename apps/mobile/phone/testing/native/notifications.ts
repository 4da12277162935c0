import { Platform } from 'react-native';
import { askPermission, permissionReply, phoneState, unasked } from './state';

const android = Platform.OS === 'android';
const IOS_LIMIT = 64;

const emitter = new globalThis.expo.NativeModule();

/** `scheduled` lists `{ id, title, body, data, firesAt }`, soonest first, past ones included. */
export const notifications = phoneState(() => ({
  permission: unasked(),
  scheduled: [],
  channels: [],
  lastTap: null,
  tap({ id, ...content }) {
    this.lastTap = { notification: { request: { identifier: id, content } } };
    emitter.emit('onDidReceiveNotificationResponse', this.lastTap);
  },
}));

function cancel(id) {
  notifications.scheduled = notifications.scheduled.filter((one) => one.id !== id);
}

const ExpoNotificationScheduler = {
  async scheduleNotificationAsync(id, content, { timestamp, channelId }) {
    if (!android && timestamp <= Date.now()) throw new Error('Time interval must be above 0');
    if (android && !notifications.channels.includes(channelId)) throw new Error('No such channel');
    cancel(id);
    const added = { ...content, id, firesAt: new Date(timestamp).toISOString() };
    notifications.scheduled = [...notifications.scheduled, added]
      .sort((one, other) => one.firesAt.localeCompare(other.firesAt))
      .slice(0, android ? undefined : IOS_LIMIT);
    return id;
  },
  getAllScheduledNotificationsAsync: async () =>
    notifications.scheduled.map(({ id, ...content }) => ({ identifier: id, content })),
  cancelScheduledNotificationAsync: async (id) => cancel(id),
  cancelAllScheduledNotificationsAsync: async () => void (notifications.scheduled = []),
};

const ExpoNotificationPermissionsModule = {
  async getPermissionsAsync() {
    const reply = permissionReply(notifications.permission);
    // Android says "denied" before anyone has been asked.
    return android && !reply.granted ? { ...reply, status: 'denied' } : reply;
  },
  async requestPermissionsAsync() {
    if (android && notifications.channels.length === 0) return this.getPermissionsAsync();
    return askPermission(notifications.permission);
  },
};

export const notificationModules = {
  ExpoNotificationScheduler,
  ExpoNotificationPermissionsModule,
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id) => void notifications.channels.push(id),
  },
  ExpoNotificationsEmitter: Object.assign(emitter, {
    __expo_module_name__: 'ExpoNotificationsEmitter',
    getLastNotificationResponse: () => notifications.lastTap,
    clearLastNotificationResponse: () => void (notifications.lastTap = null),
  }),
};
