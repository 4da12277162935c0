import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';
import { require as requireTypeScript } from 'tsx/cjs/api';
import type * as Tokens from './src/theme/look/tokens';

// Expo compiles this file alone, not what it imports.
const { skins }: typeof Tokens = requireTypeScript(
  './src/theme/look/tokens.ts',
  require.resolve('./package.json'),
);

const identifier = process.env.APP_ID ?? 'app.tandemlogbook';
const androidMapKey = process.env.ANDROID_MAP_KEY;
const cameraPermission = 'Photograph your licences and medical certificates.';

const config: ExpoConfig = {
  name: 'Tandem Logbook',
  slug: 'tandem-logbook',
  scheme: 'tandemlogbook',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: skins.light.page,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: identifier,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSCameraUsageDescription: cameraPermission },
  },
  android: {
    package: identifier,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: skins.light.accent,
    },
    // Passengers' names and numbers are cached on the phone.
    allowBackup: false,
    permissions: ['android.permission.CAMERA', 'android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries ask for these. The system's photo picker and the app's own folders need none.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-sharing',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: skins.light.accent }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 140,
        backgroundColor: skins.light.page,
        dark: { image: './assets/splash-dark.png', backgroundColor: skins.dark.page },
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Add expiry dates to your calendar, and move them when you renew.',
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo of a licence or medical certificate.',
        cameraPermission,
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapKey }],
  ],
  extra: { serverUrl: process.env.SERVER_URL, hasAndroidMapKey: Boolean(androidMapKey) },
};

/** expo-notifications always asks for remote push, which a free Apple account cannot sign. */
const withLocalNotificationsOnly: ConfigPlugin = (expo) =>
  withEntitlementsPlist(expo, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });

export default withLocalNotificationsOnly(config);
