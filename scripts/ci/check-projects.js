// What the current iOS and Android ask of an app, checked in the projects that Expo has generated
// in the working folder.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import plist from '@expo/plist';
import plugins from 'expo/config-plugins.js';
import sharp from 'sharp';

const read = (file) => readFileSync(file, 'utf8');
const inIosApp = (file) => `ios/TandemLogbook/${file}`;
const readPlist = (file) => plist.default.parse(read(inIosApp(file)));
const inResources = (file) => read(`android/app/src/main/res/${file}`);

const info = readPlist('Info.plist');
const xcodeProject = read('ios/TandemLogbook.xcodeproj/project.pbxproj');
const gradle = read('android/gradle.properties');
const { manifest } = await plugins.AndroidConfig.Manifest.readAndroidManifestAsync(
  'android/app/src/main/AndroidManifest.xml',
);
const [application] = manifest.application;

test('iOS asks for these permissions alone, in our own words', () => {
  const permissions = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(permissions.sort(), [
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    // The development client's, to find Metro.
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of permissions) assert.doesNotMatch(info[key], /PRODUCT_NAME/, key);
  assert.deepEqual(Object.keys(readPlist('TandemLogbook.entitlements')), []);
});

test('iOS 27 launches only an app with scenes and a launch screen', () => {
  const { UISceneConfigurations } = info.UIApplicationSceneManifest;
  assert.ok(UISceneConfigurations.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName);
  assert.doesNotMatch(read(inIosApp('AppDelegate.swift')), /UIWindow\(/);
  assert.match(read(inIosApp(`${info.UILaunchStoryboardName}.storyboard`)), /<scene /);
});

test('the App Store gets its privacy manifest, encryption answer and an opaque icon', async () => {
  const privacy = readPlist('PrivacyInfo.xcprivacy');
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.notEqual(privacy.NSPrivacyCollectedDataTypes.length, 0);
  assert.match(xcodeProject, /PrivacyInfo\.xcprivacy in Resources/);
  assert.equal(info.ITSAppUsesNonExemptEncryption, false);

  const icons = inIosApp('Images.xcassets/AppIcon.appiconset');
  const [{ filename }] = JSON.parse(read(`${icons}/Contents.json`)).images;
  const icon = sharp(`${icons}/${filename}`);
  assert.equal((await icon.metadata()).width, 1024);
  assert.equal((await icon.stats()).isOpaque, true);
});

test('both systems open the sign-in link, and a release speaks HTTPS only', () => {
  assert.ok(
    info.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes('tandemlogbook')),
  );
  assert.ok(plugins.AndroidConfig.Scheme.hasScheme('tandemlogbook', { manifest }));
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.notEqual(application.$['android:usesCleartextTraffic'], 'true');
});

test('Android asks for these permissions alone, and backs nothing up', () => {
  // Libraries add their own at build time, such as POST_NOTIFICATIONS.
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), [
    'CAMERA',
    'INTERNET',
    'READ_CALENDAR',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
  assert.equal(application.$['android:allowBackup'], 'false');
});

test('Google Play gets API level 36, 64 bits, and libraries that can sit on 16 kB pages', () => {
  const versions = read('node_modules/react-native/gradle/libs.versions.toml');
  const [, target] =
    /^android\.targetSdkVersion=(\d+)/m.exec(gradle) ?? /^targetSdk = "(\d+)"/m.exec(versions);
  assert.ok(Number(target) >= 36, `The app targets API level ${target}`);
  assert.ok(Number(/^ndkVersion = "(\d+)/m.exec(versions)[1]) >= 27);
  assert.match(gradle, /^reactNativeArchitectures=.*arm64-v8a/m);
  assert.match(gradle, /^expo\.useLegacyPackaging=false/m);
});

test('Android 16 draws the app edge to edge, and still sends it Back and the keyboard', () => {
  assert.match(gradle, /^edgeToEdgeEnabled=true/m);
  assert.equal(application.$['android:enableOnBackInvokedCallback'], 'false');
  const [{ $: activity }] = application.activity;
  assert.equal(activity['android:exported'], 'true');
  assert.equal(activity['android:windowSoftInputMode'], 'adjustResize');
});

test("Android's dialogs and launcher take our colours in both skins", () => {
  assert.match(inResources('values/styles.xml'), /"colorAccent">@color\/colorAccent</);
  const [light, dark] = ['values', 'values-night'].map(
    (skin) => /"colorAccent">(#\w+)</.exec(inResources(`${skin}/colors.xml`))[1],
  );
  assert.notEqual(light, dark);
  assert.match(inResources('mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome /);
});
