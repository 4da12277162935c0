import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { readBundledFile } from './bundled-file';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ base64: async () => 'AAEAAA==' })),
}));

test('reads the copy that is taken out of the app package', async () => {
  const copied = { uri: 'spacegrotesk_400regular', localUri: 'file:///cache/font.ttf' };
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => copied });

  expect(await readBundledFile(42)).toBe('AAEAAA==');

  expect(Asset.fromModule.mock.calls).toEqual([[42]]);
  expect(File.mock.calls).toEqual([['file:///cache/font.ttf']]);
});
