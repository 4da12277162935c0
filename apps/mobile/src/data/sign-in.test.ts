import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError } from '@tandem/core/api/errors';
import { profileApi } from '@tandem/core/api/profile';
import { sendRequest } from '@/adapters/network/http';
import { accountStorage } from '@/adapters/storage/storage';
import { storedToken } from '@/adapters/storage/token';
import { json, sampleProfile, tokenFor } from '@/testing/account';
import { useAccount } from './account';
import { callInBackground } from './client';
import { endSignIn, onSignInEnd } from './ending';
import { keepSignInFresh, restoreSignIn, signIn } from './sign-in';

jest.mock('@/adapters/network/http', () => ({ sendRequest: jest.fn() }));
jest.mock('@/adapters/storage/token', () =>
  jest.requireActual('@/testing/account').keychainInMemory(),
);

async function signInAs(id, expiresAt = undefined) {
  const jwt = tokenFor(id, expiresAt);
  sendRequest.mockImplementation(async ({ url }) =>
    json(200, url === '/api/profile' ? sampleProfile({ id }) : { jwt }),
  );
  await signIn({ token: 'from the link' });
}

const restartApp = () => useAccount.setState(useAccount.getInitialState());

beforeEach(async () => {
  restartApp();
  await Promise.all([AsyncStorage.clear(), storedToken.remove()]);
});

test('with no signal the app opens from the phone, even on an expired token', async () => {
  await signInAs('ana', new Date(0));
  restartApp();
  sendRequest.mockRejectedValue(new ApiError('offline'));

  await restoreSignIn();
  await expect(keepSignInFresh()).rejects.toMatchObject({ code: 'offline' });
  expect(useAccount.getState()).toMatchObject({ status: 'signedIn', profile: { id: 'ana' } });
});

test("a 401 drops the token and the cache, and keeps the account's queue", async () => {
  await signInAs('ana');
  await accountStorage('ana', 'queue').write(['a flight']);
  sendRequest.mockResolvedValue(json(401, { code: 'signedOut', message: '' }));

  await expect(callInBackground(profileApi.get)).rejects.toMatchObject({ status: 401 });
  expect(useAccount.getState()).toMatchObject({ status: 'signedOut', ending: 'expired' });
  expect(await storedToken.read()).toBeNull();
  expect(await accountStorage('ana', '').names()).toEqual(['queue']);
});

test("a captive portal's 401 signs nobody out", async () => {
  await signInAs('ana');
  sendRequest.mockResolvedValue({ status: 401, contentType: 'text/html', data: '<h1>Wifi</h1>' });
  await expect(callInBackground(profileApi.get)).rejects.toMatchObject({ code: 'badReply' });
  expect(useAccount.getState().status).toBe('signedIn');
});

test('deletion removes everything, even when a module fails to clean up', async () => {
  const cleanUp = jest.fn().mockRejectedValueOnce(new Error('No access'));
  onSignInEnd(cleanUp);
  await signInAs('ana');
  await accountStorage('ana', 'queue').write(['a flight']);

  await endSignIn('deleted');
  expect(cleanUp).toHaveBeenCalledWith('ana', 'deleted', expect.any(String));
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test.each([
  ['answer', json(200, sampleProfile({ id: 'ana' }))],
  ['401', json(401, { code: 'signedOut', message: '' })],
])("one account's late %s does not touch the next account", async (_, lateReply) => {
  await signInAs('ana');
  let arrive;
  sendRequest.mockReturnValueOnce(new Promise((resolve) => (arrive = resolve)));
  const late = keepSignInFresh();
  await endSignIn('signedOut');
  await signInAs('bor');

  arrive(lateReply);
  await expect(late).rejects.toMatchObject({ code: 'signedOut' });
  expect(useAccount.getState()).toMatchObject({ status: 'signedIn', profile: { id: 'bor' } });
});
