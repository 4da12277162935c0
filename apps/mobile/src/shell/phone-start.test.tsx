import { ApiError } from '@tandem/core/api/errors';
import { userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { sendRequest } from '@/adapters/network/http';
import { json, sampleProfile, tokenFor } from '@/testing/account';

// The browser tests never load a `.native` file. This runs the real routes with them.
jest.mock('@/adapters/network/http', () => ({ sendRequest: jest.fn() }));
jest.mock('@/adapters/storage/token', () =>
  jest.requireActual('@/testing/account').keychainInMemory(),
);
jest.mock('@/adapters/notifications/notifications', () =>
  jest.requireActual('@/adapters/notifications/notifications.web'),
);
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-zoom-toolkit', () => ({}));

// On a cold cache this compiles the whole app.
jest.setTimeout(600_000);

const SCREENS = {
  '/log-flight': 'Log flight',
  '/log-day': 'Log day',
  '/logbook': 'Logbook',
  '/documents': 'Documents',
  '/invoices': 'Invoices',
  '/invoices/new': 'New invoice',
  '/equipment': 'Equipment',
  '/shifts': 'Shifts',
  '/statistics': 'Statistics',
  '/reviews': 'Reviews',
  '/operators': 'Operators',
  '/plan': 'Plan',
  '/settings': 'Settings',
  '/settings/profile': 'Profile',
};

function expectScreen(name) {
  const onScreen = () => expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  return waitFor(onScreen, { timeout: 20_000 });
}

test('a link signs the phone in, and its screens open once the signal is gone', async () => {
  sendRequest.mockImplementation(async ({ url }) => {
    if (url === '/api/auth/verify') return json(200, { jwt: tokenFor('ana') });
    if (url === '/api/profile') return json(200, sampleProfile());
    throw new ApiError('offline');
  });
  renderRouter('./app', { initialUrl: '/sign-in?token=from-the-mail' });
  await expectScreen('Finish signing in');
  expect(sendRequest).not.toHaveBeenCalled();

  await userEvent.press(screen.getByRole('button', { name: 'Continue here' }));
  await expectScreen('Today');
  expect(sendRequest.mock.calls[0][0].body).toEqual({ token: 'from-the-mail' });

  for (const [path, title] of Object.entries(SCREENS)) {
    act(() => router.push(path));
    await expectScreen(title);
    act(() => router.back());
  }
});
