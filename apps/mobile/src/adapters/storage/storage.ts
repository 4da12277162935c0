import AsyncStorage from '@react-native-async-storage/async-storage';
import { storedAt, type TextStorage, type Upgrade } from '@tandem/core/sync';
import { ExplainedError } from '../explained-error';

const CACHED_QUERY = /^account\/[^/]+\/cache\/query/;

export function deviceFull(): never {
  throw new ExplainedError('Not saved: this device has no storage left. Free some and try again');
}

/** On a full device, cached answers make room for anything else: the server can give them again. */
async function setItem(key: string, text: string) {
  await AsyncStorage.setItem(key, text).catch(async () => {
    const cached = (await AsyncStorage.getAllKeys()).filter((each) => CACHED_QUERY.test(each));
    if (CACHED_QUERY.test(key) || cached.length === 0) deviceFull();
    await AsyncStorage.multiRemove(cached);
    await AsyncStorage.setItem(key, text).catch(deviceFull);
  });
}

const storage: TextStorage = { ...AsyncStorage, setItem };

export const deviceStorage = <Value>(key: string) => storedAt<Value>(storage, `device/${key}`);

/**
 * A key that starts with `cache/` is removed whenever the sign-in ends. Any other waits for the
 * account to return, and goes only when the account is deleted.
 */
export const accountStorage = <Value>(accountId: string, key: string, upgrades?: Upgrade[]) =>
  storedAt<Value>(storage, `account/${accountId}/${key}`, upgrades);
