import * as SecureStore from 'expo-secure-store';
import { storedToken } from './token';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(async () => 'stored'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('the token is kept in the keychain, for this device only', async () => {
  const options = { keychainAccessible: 'this device only' };
  await storedToken.write('jwt');
  expect(await storedToken.read()).toBe('stored');
  await storedToken.remove();

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token.v1', 'jwt', options);
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith('token.v1', options);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('token.v1', options);
});
