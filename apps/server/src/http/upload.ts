import type { MultipartFile } from '@fastify/multipart';
import type { FastifyError, FastifyRequest } from 'fastify';
import { MAX_UPLOAD_BYTES, type Endpoint } from '@tandem/core/api/endpoint';
import { ApiError, invalidField } from '@tandem/core/api/errors';
import { assertPhoto, damagedPhoto, isPdf } from '../adapters/images';

/** The files of one request, by the names of their parts. */
export type Uploads = Record<string, Buffer>;

export function uploadTooLarge(): ApiError {
  return new ApiError('tooLarge', {
    message: `That file is larger than ${MAX_UPLOAD_BYTES / 2 ** 20} MB`,
  });
}

/** Refuses at the limit, where `toBuffer` alone would first read to the end. */
function bytesOf(part: MultipartFile): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    part.file.once('limit', () => reject(uploadTooLarge()));
    part.toBuffer().then(resolve, reject);
  });
}

function parsedBody(value: unknown): unknown {
  try {
    // The parser has already read a part that says it is JSON.
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    throw invalidField('body', 'The part "body" is not valid JSON');
  }
}

function wrongPart({ upload, attachments = [] }: Endpoint): ApiError {
  if (!upload) return invalidField('body', `Name each file's part ${attachments.join(' or ')}`);
  const noun = upload === 'image' ? 'photo' : 'file';
  return invalidField(upload, `Send the ${noun} as the part "${upload}"`);
}

async function readParts(request: FastifyRequest, endpoint: Endpoint): Promise<Uploads> {
  const { upload, attachments } = endpoint;
  const names: readonly (string | undefined)[] = attachments ?? [upload];
  const files: Uploads = {};
  for await (const part of request.parts({ limits: { files: names.length } })) {
    if (part.type === 'file') {
      if (!names.includes(part.fieldname)) throw wrongPart(endpoint);
      files[part.fieldname] = await bytesOf(part);
    } else if (attachments && part.fieldname === 'body') {
      request.body = parsedBody(part.value);
    }
  }
  return files;
}

/** Reads a multipart request. The part `body` of one with attachments becomes the request's body. */
export async function readUploads(request: FastifyRequest, endpoint: Endpoint): Promise<Uploads> {
  const { upload, takesPdf } = endpoint;

  /** The parser gives no status to a body that is cut short or is not multipart at all. */
  function unreadable(error: FastifyError): never {
    if (error instanceof ApiError || error.statusCode) throw error;
    if (upload === 'file') throw invalidField(upload, 'The file did not arrive whole');
    return damagedPhoto();
  }

  const files = request.isMultipart() ? await readParts(request, endpoint).catch(unreadable) : {};
  if (upload && !(upload in files)) throw wrongPart(endpoint);
  for (const picture of upload === 'file' ? [] : Object.values(files)) {
    if (!(takesPdf && isPdf(picture))) await assertPhoto(picture);
  }
  return files;
}
