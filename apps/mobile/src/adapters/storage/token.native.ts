import * as SecureStore from 'expo-secure-store';

// It stays on this phone: a backup restored to another one signs in afresh.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secret = (key: string) => ({
  read: () => SecureStore.getItemAsync(key, options),
  write: (token: string) => SecureStore.setItemAsync(key, token, options),
  remove: () => SecureStore.deleteItemAsync(key, options),
});

export const storedToken = secret('token.v1');
