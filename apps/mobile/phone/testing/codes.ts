import { screen } from '@testing-library/react-native';
import { fromServer, outside } from './outside';
import { hostsOf } from './reading';

/** Draws the path that the phone was given for this QR code, and reads it as a bank's app would. */
export async function scanCode(label) {
  const paths = hostsOf('RNSVGPath', screen.getByLabelText(label)).map(({ props }) => props.d);
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="1080" height="1080" viewBox="-30 -30 360 360">
    <path d="M-30-30h360v360h-360z" fill="white"/><path d="${paths[0]}"/></svg>`;
  const { readCodes } = await fromServer('../../../e2e/testing/codes');
  const [code] = await readCodes(await outside.sharp(Buffer.from(drawing)).png().toBuffer());
  return code.text;
}
