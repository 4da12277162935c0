import type { MultipartFile } from '@fastify/multipart';
import type { FastifyError, FastifyRequest } from 'fastify';
import { ApiError, invalidField } from '@tandem/core/api/errors';
import { assertPhoto, damagedPhoto } from '../adapters/images';

/** The parser gives no status to a body that is cut short or is not multipart at all. */
function unreadable(error: FastifyError): never {
  if (error.statusCode) throw error;
  return damagedPhoto();
}

/** Refuses at the limit, where `toBuffer` alone would first read to the end. */
function bytesOf(part: MultipartFile): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    part.file.once('limit', () => reject(new ApiError('tooLarge')));
    part.toBuffer().catch(unreadable).then(resolve, reject);
  });
}

export async function uploadedPhoto(request: FastifyRequest, field: string): Promise<Buffer> {
  const part = request.isMultipart() ? await request.file().catch(unreadable) : undefined;
  if (part?.fieldname !== field) throw invalidField(field, `Send the photo as the part "${field}"`);
  const bytes = await bytesOf(part);
  await assertPhoto(bytes);
  return bytes;
}
