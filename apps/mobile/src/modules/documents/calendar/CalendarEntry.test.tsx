import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar/legacy';
import { useAccount } from '@/data/account';
import { queryClient } from '@/data/cache';
import { addToCalendar } from './calendar';
import { CalendarEntry } from './CalendarEntry';

jest.mock('expo-calendar/legacy', () => jest.requireActual('../../../testing/phone-calendar'));

const medical = { id: 'm', seriesId: 'm', type: 'medical', title: '', expiresOn: '2027-03-31' };
const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;

afterAll(() => queryClient.clear());

test('it names the calendar that holds the event, and moves the event to another', async () => {
  Calendar.resetPhone();
  useAccount.setState({ profile: { id: 'ana' } });
  await addToCalendar([medical]);
  render(<CalendarEntry document={medical} />, { wrapper });

  fireEvent.press(await screen.findByRole('button', { name: 'Home' }));
  expect(screen.getByRole('button', { name: 'In use' })).toHaveTextContent(/HomePersonal/);
  expect(screen.queryByText('Holidays')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Outlook' }));

  await waitFor(() => expect(screen.queryByText('Choose a calendar')).toBeNull());
  expect(await screen.findByRole('button', { name: 'Work' })).toHaveTextContent(/In your calendar/);
  expect([...Calendar.phone.events.values()]).toMatchObject([{ calendarId: 'work' }]);
});
