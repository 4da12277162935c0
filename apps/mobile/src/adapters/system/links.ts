import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { appScheme } from './app-settings';

/** A browser has no such page that an app may open. */
export const canOpenSystemSettings = Platform.OS !== 'web';

export async function openSystemSettings() {
  await Linking.openSettings();
}

/** From a browser, opens this path in the installed app. */
export async function openInApp(path: string) {
  await Linking.openURL(`${appScheme}://${path}`);
}
