import { promisify } from 'node:util';
import { constants, crc32, deflateRaw } from 'node:zlib';
import { Zip, type ZipInputFile } from 'fflate';

export interface ZipEntry {
  name: string;
  /** Text is compressed. Bytes are pictures, which already are. */
  content: string | AsyncIterable<string> | Uint8Array;
}

const STORED = 0;
const DEFLATED = 8;
const LAST_DEFLATE_BLOCK = [3, 0];

/** Off the main thread. Flushed so, the pieces of a text join into one deflate stream. */
const deflatePiece = (piece: Uint8Array) =>
  promisify(deflateRaw)(piece, { level: 1, finishFlush: constants.Z_SYNC_FLUSH });

/** Holds one piece of one entry in memory at a time. */
export async function* streamZip(entries: AsyncIterable<ZipEntry>): AsyncGenerator<Uint8Array> {
  const written: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    written.push(chunk);
  });

  for await (const { name, content } of entries) {
    const isText = !(content instanceof Uint8Array);
    const compression = isText ? DEFLATED : STORED;
    const file: ZipInputFile = { filename: name, compression, size: 0, crc: 0 };
    zip.add(file);
    const inOnePiece = typeof content === 'string' || content instanceof Uint8Array;
    for await (const piece of inOnePiece ? [content] : content) {
      const bytes = Buffer.from(piece);
      file.size += bytes.length;
      file.crc = crc32(bytes, file.crc);
      file.ondata?.(null, isText ? await deflatePiece(bytes) : bytes, false);
      yield Buffer.concat(written.splice(0));
    }
    file.ondata?.(null, Uint8Array.from(isText ? LAST_DEFLATE_BLOCK : []), true);
  }
  zip.end();
  yield Buffer.concat(written);
}
