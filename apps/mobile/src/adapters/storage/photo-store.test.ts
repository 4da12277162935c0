import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { photoStore } from './photo-store.native';

test.each([
  ['ios', 'saved', 'cache'],
  ['ios', 'waiting', 'document'],
  ['android', 'saved', 'document'],
  ['android', 'waiting', 'document'],
])('on %s a %s photo lies in the %s directory', async (system, kind, directory) => {
  Platform.OS = system;

  const { uri } = await photoStore('ana', kind).put('front', Uint8Array.of(0xff, 0xd8));

  expect(uri).toBe(`${Paths[directory].uri}photos-v1/ana/${kind}/front.jpg`);
});
