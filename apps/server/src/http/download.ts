import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { logFault } from './errors';

type Pieces = AsyncIterable<string | Uint8Array>;

export interface Download {
  /** Pieces are asked for one by one, as fast as the caller takes them. */
  body: Buffer | Pieces;
  /** Plain ASCII. Makes a browser save the file. */
  fileName?: string;
  /** For an endpoint whose files are of several types. */
  mediaType?: string;
}

/**
 * A failure before the first piece is an ordinary error reply. A later one can only break the
 * connection, which tells the caller that the file is not whole.
 */
function streamOf(pieces: Pieces, response: FastifyReply): Readable {
  async function* logged() {
    try {
      yield* pieces;
    } catch (error) {
      if (!response.raw.headersSent) throw error;
      logFault(error as Error, response.request);
      // Fastify logs this error's message, and the real one may quote what the user stored.
      throw new Error('The download broke off');
    }
  }
  return Readable.from(logged(), { objectMode: false });
}

export function sendDownload(response: FastifyReply, download: Download & { mediaType: string }) {
  const { body, fileName, mediaType } = download;
  if (fileName) response.header('content-disposition', `attachment; filename="${fileName}"`);
  return response.type(mediaType).send(Buffer.isBuffer(body) ? body : streamOf(body, response));
}
