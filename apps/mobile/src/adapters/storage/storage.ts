import AsyncStorage from '@react-native-async-storage/async-storage';
import { storedValue, type TextStorage, type Upgrade } from '@tandem/core/sync';

export type { Stored } from '@tandem/core/sync';

const CACHED_QUERY = /^account\/[^/]+\/cache\/query/;

/** On a full device, cached answers make room for anything else: the server can give them again. */
async function setItem(key: string, text: string) {
  try {
    await AsyncStorage.setItem(key, text);
  } catch (error) {
    const cached = (await AsyncStorage.getAllKeys()).filter((each) => CACHED_QUERY.test(each));
    if (CACHED_QUERY.test(key) || cached.length === 0) throw error;
    await AsyncStorage.multiRemove(cached);
    await AsyncStorage.setItem(key, text);
  }
}

const storage: TextStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem,
  removeItem: (key) => AsyncStorage.removeItem(key),
};

const accountKey = (accountId: string, name: string) => `account/${accountId}/${name}`;

export function deviceStorage<Value>(name: string, upgrades?: readonly Upgrade[]) {
  return storedValue<Value>(storage, `device/${name}`, upgrades);
}

/**
 * A name that starts with `cache/` is removed whenever the sign-in ends. Any other waits for the
 * account to return, and goes only when the account is deleted.
 */
export function accountStorage<Value>(
  accountId: string,
  name: string,
  upgrades?: readonly Upgrade[],
) {
  return storedValue<Value>(storage, accountKey(accountId, name), upgrades);
}

export async function accountStorageNames(accountId: string, prefix: string) {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(accountKey(accountId, prefix)))
    .map((key) => key.slice(accountKey(accountId, '').length));
}

export async function clearAccountStorage(accountId: string, prefix = '') {
  const names = await accountStorageNames(accountId, prefix);
  if (names.length === 0) return;
  await AsyncStorage.multiRemove(names.map((name) => accountKey(accountId, name)));
}
