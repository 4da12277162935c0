import { loggedFlight } from '@tandem/core/flights';
import { fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import * as SMS from 'expo-sms';
import { useAccount } from '@/data/account';
import { markReviewAsked, useTodaysFlights } from '@/modules/flights';
import { sampleProfile } from '@/testing/account';
import { ReviewsScreen } from './ReviewsScreen';
import { useReviewReminder } from './use-review-reminder';

jest.mock('expo-router', () => ({ router: {} }));
jest.mock('expo-sms', () => ({ isAvailableAsync: async () => true, sendSMSAsync: jest.fn() }));
jest.mock('@/modules/flights', () => ({ markReviewAsked: jest.fn(), useTodaysFlights: jest.fn() }));
jest.mock('@/modules/sync', () => ({ useLogbookQuery: () => ({ data: {} }) }));

const reviewUrl = 'https://g.page/r/ana';
const flight = loggedFlight(
  { id: 'maja', startAt: '2027-07-15T10:00:00Z', passengerPhone: '+386 41 111 111' },
  { siteTimezone: 'Europe/Ljubljana' },
);

beforeEach(() => {
  useAccount.setState({
    profile: sampleProfile({ reviewUrl, reviewText: 'Hvala!' }),
    clockOffsetMs: Date.parse('2027-07-15T14:00:00Z') - Date.now(),
  });
  useTodaysFlights.mockReturnValue([flight]);
});

test.each([
  ['unknown', [['maja']]],
  ['cancelled', []],
])('a text that ends as "%s" marks %j as asked', async (result, marked) => {
  SMS.sendSMSAsync.mockResolvedValue({ result });
  render(<ReviewsScreen />);
  const send = () => screen.getByRole('button', { name: 'Send next' });
  fireEvent.press(send());
  await waitFor(() => expect(send()).not.toHaveStyle({ pointerEvents: 'none' }), {
    timeout: 10_000,
  });

  expect(SMS.sendSMSAsync.mock.calls).toEqual([
    [['+38641111111'], `Hvala!\n${reviewUrl}\nAna Kovač`],
  ]);
  expect(markReviewAsked.mock.calls).toEqual(marked);
});

test('the reminder goes once the last passenger is asked', () => {
  const { result, rerender } = renderHook(useReviewReminder);
  expect(result.current).toMatchObject({ firesAt: '2027-07-15T17:00:00.000Z', path: '/reviews' });

  useTodaysFlights.mockReturnValue([{ ...flight, reviewAskedAt: '2027-07-15T14:00:00Z' }]);
  rerender();
  expect(result.current).toBeNull();
});
