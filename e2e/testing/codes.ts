import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Left alone, the library would download its decoder.
const decoder = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(decoder)).buffer } });

/** Every QR code in a picture, with what a conforming symbol is judged by. */
export async function readCodes(picture: Uint8Array) {
  const found = await readBarcodes(picture, { formats: ['QRCode'], textMode: 'Plain' });
  return found.map((code) => ({
    text: code.text,
    bytes: Buffer.from(code.bytes),
    version: code.version,
    level: code.ecLevel,
    /** The decoder writes it before the bytes, as in `]Q2\000004`. */
    eci: code.hasECI ? Number(Buffer.from(code.bytesECI).subarray(4, 10).toString()) : null,
    widthPx: code.position.topRight.x - code.position.topLeft.x,
  }));
}
