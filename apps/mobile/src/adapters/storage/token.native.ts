import * as SecureStore from 'expo-secure-store';

const KEY = 'token.v1';

// It stays on this phone: a backup restored to another one signs in afresh.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const storedToken = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (token: string) => SecureStore.setItemAsync(KEY, token, options),
  remove: () => SecureStore.deleteItemAsync(KEY, options),
};
