import { Platform } from 'react-native';
import { phoneState } from './state';
import { activity } from './work';

const ANDROID_ROW_BYTES = 2 * 1024 * 1024;
const ANDROID_TOTAL_BYTES = 6 * 1024 * 1024;
const android = Platform.OS === 'android';

/** `items` is AsyncStorage and `keychain` the secure store. While `full`, writes fail. */
export const storage = phoneState(() => ({ items: new Map(), keychain: new Map(), full: false }));

const bytesOf = (texts) => texts.reduce((sum, text) => sum + Buffer.byteLength(text ?? ''), 0);

function answer(callback, message, result) {
  activity.count++;
  queueMicrotask(() => callback(message ? [{ message }] : null, result));
}

export const RNCAsyncStorage = {
  multiGet(keys, callback) {
    const pairs = keys.map((key) => [key, storage.items.get(key) ?? null]);
    const tooBig = android && pairs.some((pair) => bytesOf(pair) > ANDROID_ROW_BYTES);
    answer(callback, tooBig && 'Row too big to fit into CursorWindow', pairs);
  },
  multiSet(pairs, callback) {
    const after = new Map([...storage.items, ...pairs]);
    const full = storage.full || (android && bytesOf([...after].flat()) > ANDROID_TOTAL_BYTES);
    if (!full) storage.items = after;
    answer(callback, full && 'database or disk is full');
  },
  multiRemove(keys, callback) {
    for (const key of keys) storage.items.delete(key);
    answer(callback);
  },
  getAllKeys: (callback) => answer(callback, null, [...storage.items.keys()]),
};

export const ExpoSecureStore = {
  getValueWithKeyAsync: async (key) => storage.keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void storage.keychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => void storage.keychain.delete(key),
};
