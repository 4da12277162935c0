import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { useAccount } from '@/data/account';
import { useDocumentsToWarnOf } from '@/modules/documents';
import { useInspectedEquipment } from '@/modules/equipment';
import { useReviewReminder } from '@/modules/reviews';
import { NotificationsBanner, useAlertSchedule } from '.';
import { useNotificationPermission } from './permission';

jest.mock('expo-notifications', () => jest.requireActual('../../testing/phone-notifications'));
jest.mock('@/modules/documents', () => ({ useDocumentsToWarnOf: jest.fn() }));
jest.mock('@/modules/equipment', () => ({ useInspectedEquipment: jest.fn() }));
jest.mock('@/modules/reviews', () => ({ useReviewReminder: jest.fn() }));

const { phone } = Notifications;
const medical = (expiresOn) => ({ id: 'm', seriesId: 'm', type: 'medical', title: '', expiresOn });

function Today() {
  useAlertSchedule();
  return <NotificationsBanner />;
}

function have({ documents = [], equipment = [], reminder = null }) {
  useDocumentsToWarnOf.mockReturnValue(documents);
  useInspectedEquipment.mockReturnValue(equipment);
  useReviewReminder.mockReturnValue(reminder);
}

const scheduled = () =>
  [...phone.scheduled.values()].map(
    ({ trigger, content }) => `${trigger.date.toISOString().slice(5, 16)} ${content.data.path}`,
  );
const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-07-01T10:00:00Z') });
  Notifications.resetPhone();
  await AsyncStorage.clear();
  useNotificationPermission.setState(null);
  useAccount.setState({ profile: { id: 'ana', timezone: 'Europe/Ljubljana' } });
});

test('acceptance check 6: a harness due in 20 days is scheduled at 14 and 3 days', async () => {
  have({ equipment: [{ id: 'h', make: 'Advance', model: 'Bipro', nextInspection: '2027-07-21' }] });

  render(<Today />);

  await waitFor(() =>
    expect(scheduled()).toEqual(['07-07T07:00 /equipment/h', '07-18T07:00 /equipment/h']),
  );
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('a changed date rebuilds the alerts, and the reminder stays among them', async () => {
  const reminder = { id: 'reminder', firesAt: '2027-07-01T17:00:00.000Z', path: '/reviews' };
  have({ documents: [medical('2027-07-21')], reminder });
  render(<Today />);
  await settle();

  have({ documents: [medical('2027-07-10')], reminder });
  screen.rerender(<Today />);
  await settle();

  expect(scheduled()).toEqual(['07-01T17:00 /reviews', '07-07T07:00 /documents/m']);
});

test('what is scheduled stays while the documents are not known yet', async () => {
  have({ documents: [medical('2027-07-10')] });
  render(<Today />);
  await settle();

  useDocumentsToWarnOf.mockReturnValue(undefined);
  screen.rerender(<Today />);
  await settle();

  expect(scheduled()).toEqual(['07-07T07:00 /documents/m']);
});

test('it asks once, when first needed, and a refusal puts a banner on Today', async () => {
  phone.answer = false;
  have({});
  render(<Today />);
  await settle();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(screen.queryByText('Notifications are off')).toBeNull();

  have({ documents: [medical('2027-07-21')] });
  screen.rerender(<Today />);
  await settle();

  expect(screen.getByText('Notifications are off')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeTruthy();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(scheduled()).toEqual([]);
});
