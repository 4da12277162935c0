/* global jest */

/** Stands in for `expo-notifications`. `answer` is what the pilot says when asked. */
const phone = {};

module.exports = {
  phone,
  resetPhone() {
    // Android 13 reports "denied" before it has asked.
    const permission = { granted: false, status: 'denied', canAskAgain: true };
    Object.assign(phone, { permission, answer: true, scheduled: new Map(), lastTap: null });
  },

  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => phone.permission),
  requestPermissionsAsync: jest.fn(async () => {
    phone.permission = { granted: phone.answer, canAskAgain: phone.answer };
    return phone.permission;
  }),
  getAllScheduledNotificationsAsync: jest.fn(async () => [...phone.scheduled.values()]),
  scheduleNotificationAsync: jest.fn(async (one) => void phone.scheduled.set(one.identifier, one)),
  cancelScheduledNotificationAsync: jest.fn(async (id) => void phone.scheduled.delete(id)),
  cancelAllScheduledNotificationsAsync: jest.fn(async () => phone.scheduled.clear()),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => phone.lastTap),
  clearLastNotificationResponse: jest.fn(() => void (phone.lastTap = null)),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
};
