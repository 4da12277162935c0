import * as SecureStore from 'expo-secure-store';

// It stays on this phone: a backup restored to another one signs in afresh.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secret = (key: string) => ({
  read: () => SecureStore.getItemAsync(key, options),
  write: (token: string) => SecureStore.setItemAsync(key, token, options),
  remove: () => SecureStore.deleteItemAsync(key, options),
});

export const storedToken = secret('token.v1');

/** Tokens that were signed out here, until the server has heard of it. */
export const storedSignOuts = secret('sign-outs.v1');
