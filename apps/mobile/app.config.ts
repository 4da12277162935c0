import type { ExpoConfig } from 'expo/config';
import { require as requireTypeScript } from 'tsx/cjs/api';
import type * as Dialogs from './plugins/with-dialog-colours';
import type * as Notifications from './plugins/with-local-notifications-only';
import type * as Tokens from './src/theme/look/tokens';

// Expo compiles this file alone, not what it imports.
const load = (file: string) => requireTypeScript(file, require.resolve('./package.json'));
const { skins }: typeof Tokens = load('./src/theme/look/tokens.ts');
const { withDialogColours }: typeof Dialogs = load('./plugins/with-dialog-colours.ts');
const { withLocalNotificationsOnly }: typeof Notifications = load(
  './plugins/with-local-notifications-only.ts',
);

/** What the server keeps for an account, in Apple's words. */
const COLLECTED = [
  'Name',
  'EmailAddress',
  'PhysicalAddress',
  'PhoneNumber',
  'OtherFinancialInfo',
  'Health',
  'PhotosorVideos',
  'OtherUserContent',
];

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
  primaryColor: skins.light.accent,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: identifier,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSCameraUsageDescription: cameraPermission },
    // CocoaPods adds the libraries' reasons for the system APIs that they use.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED.map((kind) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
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
    // An app built with the iOS 27 SDK does not launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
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

export default withDialogColours(withLocalNotificationsOnly(config), {
  light: skins.light['accent-text'],
  dark: skins.dark['accent-text'],
});
