import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar/legacy';
import { openSettings } from 'expo-linking';
import { shareFile } from '@/adapters/files/files';
import { CalendarButton } from './CalendarButton';

jest.mock('expo-calendar/legacy', () => jest.requireActual('../../../testing/phone-calendar'));
jest.mock('@/adapters/files/files', () => ({ shareFile: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

test('denied access is explained, with a way to the settings', async () => {
  Calendar.phone.granted = false;
  render(<CalendarButton label="Add to calendar" documents={[]} />);

  fireEvent.press(screen.getByRole('button', { name: 'Add to calendar' }));
  expect(await screen.findByText('Calendar access is off')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

  await waitFor(() => expect(screen.queryByText('Calendar access is off')).toBeNull());
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('with no writable calendar the event leaves as a file', async () => {
  Calendar.resetPhone();
  Calendar.phone.calendars.length = 1;
  const medical = { seriesId: 'm', type: 'medical', title: '', expiresOn: '2027-03-31' };
  render(<CalendarButton label="Add to calendar" documents={[medical]} />);

  fireEvent.press(screen.getByRole('button', { name: 'Add to calendar' }));

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith({
      name: 'expiry-dates.ics',
      mediaType: 'text/calendar',
      content: expect.stringContaining('DTSTART;VALUE=DATE:20270331'),
    }),
  );
});
