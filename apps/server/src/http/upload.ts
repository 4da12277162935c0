import type { MultipartFile } from '@fastify/multipart';
import type { FastifyError, FastifyRequest } from 'fastify';
import { ApiError, invalidField } from '@tandem/core/api/errors';
import { assertPhoto, damagedPhoto, isPdf } from '../adapters/images';

export const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;

interface UploadKind {
  noun: string;
  /** Refuses what is plainly of another kind, without decoding it. */
  check?: (bytes: Buffer) => Promise<void>;
  cutShort: () => never;
}

const KINDS = {
  image: {
    noun: 'photo',
    check: async (bytes) => (isPdf(bytes) ? undefined : assertPhoto(bytes)),
    cutShort: damagedPhoto,
  },
  file: {
    noun: 'file',
    cutShort() {
      throw invalidField('file', 'The file did not arrive whole');
    },
  },
} satisfies Record<string, UploadKind>;

/** The bytes of the multipart part of this name. */
export async function readUpload(request: FastifyRequest, name: keyof typeof KINDS) {
  const { noun, check, cutShort }: UploadKind = KINDS[name];

  /** The parser gives no status to a body that is cut short or is not multipart at all. */
  function unreadable(error: FastifyError): never {
    if (error.statusCode) throw error;
    return cutShort();
  }

  /** Refuses at the limit, where `toBuffer` alone would first read to the end. */
  const bytesOf = (part: MultipartFile) =>
    new Promise<Buffer>((resolve, reject) => {
      part.file.once('limit', () => reject(uploadTooLarge()));
      part.toBuffer().catch(unreadable).then(resolve, reject);
    });

  const part = request.isMultipart() ? await request.file().catch(unreadable) : undefined;
  if (part?.fieldname !== name) throw invalidField(name, `Send the ${noun} as the part "${name}"`);
  const bytes = await bytesOf(part);
  await check?.(bytes);
  return bytes;
}

export function uploadTooLarge(): ApiError {
  return new ApiError('tooLarge', { message: 'That file is larger than 15 MB' });
}
