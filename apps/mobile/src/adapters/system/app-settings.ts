import Constants from 'expo-constants';
import { Platform } from 'react-native';

const SERVER_PORT = 8080;

const config = Constants.expoConfig;
const extra: { serverUrl?: string; hasAndroidMapKey?: boolean } = config?.extra ?? {};

/** A development build with no address set looks on the computer that runs Metro. */
function phoneServerUrl() {
  const metroHost = config?.hostUri?.replace(/:\d+$/, '');
  return extra.serverUrl ?? (metroHost && `http://${metroHost}:${SERVER_PORT}`);
}

/** Empty in a browser, which talks to the server that served it. */
export const serverUrl = Platform.OS === 'web' ? '' : phoneServerUrl();

export const hasAndroidMapKey = extra.hasAndroidMapKey === true;

export const appVersion = config?.version ?? '';

export const appScheme = String(config?.scheme);
