import AsyncStorage from '@react-native-async-storage/async-storage';

export interface Stored<Value> {
  /** Undefined when nothing is stored, or when it was stored in another version of its format. */
  read(): Promise<Value | undefined>;
  /** Rejects when the phone is full. */
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

function stored<Value>(key: string, version: number): Stored<Value> {
  return {
    async read() {
      const text = await AsyncStorage.getItem(key);
      if (text === null) return undefined;
      const entry = JSON.parse(text) as { version: number; value: Value };
      return entry.version === version ? entry.value : undefined;
    },
    write: (value) => AsyncStorage.setItem(key, JSON.stringify({ version, value })),
    remove: () => AsyncStorage.removeItem(key),
  };
}

const accountKey = (accountId: string, name: string) => `account/${accountId}/${name}`;

export function deviceStorage<Value>(name: string, version: number) {
  return stored<Value>(`device/${name}`, version);
}

/**
 * A name that starts with `cache/` is removed whenever the sign-in ends. Any other waits for the
 * account to return, and goes only when the account is deleted.
 */
export function accountStorage<Value>(accountId: string, name: string, version: number) {
  return stored<Value>(accountKey(accountId, name), version);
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
