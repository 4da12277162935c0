import assert from 'node:assert/strict';
import { json } from 'node:stream/consumers';

const { ios, android } = (await json(process.stdin))._internal.modResults;
const { manifest } = android.manifest;

const iosPermissions = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
assert.deepEqual(iosPermissions.sort(), [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  // The development client's, to find Metro.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
]);
for (const key of iosPermissions) {
  assert.doesNotMatch(ios.infoPlist[key], /PRODUCT_NAME/, `${key} has a library's stock text`);
}
assert.deepEqual(ios.entitlements, {});

// Libraries add their own at build time, such as POST_NOTIFICATIONS.
const androidPermissions = manifest['uses-permission']
  .filter(({ $ }) => $['tools:node'] !== 'remove')
  .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
assert.deepEqual(androidPermissions.sort(), [
  'CAMERA',
  'INTERNET',
  'READ_CALENDAR',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WRITE_CALENDAR',
]);
assert.equal(manifest.application[0].$['android:allowBackup'], 'false');

console.log(`iOS: ${iosPermissions.join(' ')}\nAndroid: ${androidPermissions.join(' ')}`);
