import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifier } from './notifications.native';

jest.mock('expo-notifications', () => jest.requireActual('../../testing/phone-notifications'));

const planned = (id, firesAt = '2099-03-11T08:00:00.000Z') => ({
  id,
  firesAt,
  title: 'Medical expires in 30 days',
  body: 'Valid until Fri 10 April 2099',
  path: '/documents/m',
});
const tapOn = (path) => ({ notification: { request: { content: { data: { path } } } } });

beforeEach(() => Notifications.resetPhone());

test.each([
  ['ios', []],
  ['android', [['alerts', { name: 'Alerts and reminders', importance: 6 }]]],
])('%s gets a notification for an exact moment', async (system, channels) => {
  Platform.OS = system;

  await notifier.schedule([planned('a')]);

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(channels);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
    [
      {
        identifier: 'a',
        content: {
          title: 'Medical expires in 30 days',
          body: 'Valid until Fri 10 April 2099',
          sound: true,
          data: { path: '/documents/m' },
        },
        trigger: { type: 'date', date: new Date('2099-03-11T08:00:00Z'), channelId: 'alerts' },
      },
    ],
  ]);
});

test('a new schedule cancels only what it lacks, and skips what has passed', async () => {
  await notifier.schedule([planned('kept'), planned('dropped')]);

  await notifier.schedule([planned('past', '2001-01-01T08:00:00.000Z'), planned('kept')]);

  expect([...Notifications.phone.scheduled.keys()]).toEqual(['kept']);
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['dropped']]);
});

test('the tap that started the app is followed once, and so are later ones', () => {
  const open = jest.fn();
  Notifications.phone.lastTap = tapOn('/documents/first');

  notifier.onTap(open)();
  notifier.onTap(open);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn('/reviews'));

  expect(open.mock.calls).toEqual([['/documents/first'], ['/reviews']]);
});
