import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

export interface ZipEntry {
  name: string;
  /** Text is compressed. Bytes are pictures, which already are. */
  content: string | AsyncIterable<string> | Uint8Array;
}

/** Holds one piece of one entry in memory at a time. */
export async function* streamZip(entries: AsyncIterable<ZipEntry>): AsyncGenerator<Uint8Array> {
  const written: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    written.push(chunk);
  });

  for await (const { name, content } of entries) {
    const file =
      content instanceof Uint8Array ? new ZipPassThrough(name) : new ZipDeflate(name, { level: 1 });
    zip.add(file);
    const inOnePiece = typeof content === 'string' || content instanceof Uint8Array;
    for await (const piece of inOnePiece ? [content] : content) {
      file.push(Buffer.from(piece));
      yield* written.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* written;
}
