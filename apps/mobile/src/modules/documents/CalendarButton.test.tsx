import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar/legacy';
import { openSettings } from 'expo-linking';
import { CalendarButton } from './CalendarButton';

jest.mock('expo-calendar/legacy', () => jest.requireActual('../../testing/phone-calendar'));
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
