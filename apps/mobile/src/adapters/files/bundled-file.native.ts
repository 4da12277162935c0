import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The content of a file that ships with the app, such as a font, in base64. */
export async function readBundledFile(module: number) {
  // On Android it sits inside the app's package until this copies it out.
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri ?? uri).base64();
}
