import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { appScheme } from './app-settings';

export async function openUrl(url: string) {
  // On the web, expo-linking would replace the app with the page.
  if (Platform.OS === 'web' && url.startsWith('http')) window.open(url, '_blank', 'noopener');
  else await Linking.openURL(url);
}

/** A browser has no such page that an app may open. */
export const canOpenSystemSettings = Platform.OS !== 'web';

export async function openSystemSettings() {
  await Linking.openSettings();
}

/** From a browser, opens this path in the installed app. */
export async function openInApp(path: string) {
  await Linking.openURL(`${appScheme}://${path}`);
}
