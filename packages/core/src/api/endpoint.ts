import { z } from 'zod';
import { id, wholeNumber } from '../fields';

/**
 * - `public`: anyone.
 * - `signedIn`: any account, a read-only one too.
 * - `entry`: an account on trial or on a plan.
 * - `queuedEntry`: as `entry`, with the grace given to writes that waited offline.
 */
export type Access = 'public' | 'signedIn' | 'entry' | 'queuedEntry';

/** One call of the API. The server's route, the app's client and OpenAPI all come from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Takes a multipart file of this name in place of a body. */
  upload?: 'image' | 'file';
  /** Files that may go with the body in one multipart request, so that all is saved or none. */
  attachments?: readonly string[];
  /** The `image` or an attachment may be a PDF as well as a photo. */
  takesPdf?: true;
  /** Only the fields named here leave the server. With no reply and no download, the answer is 204. */
  reply?: z.ZodType;
  /** The media type, or the possible ones, of a file that is sent in place of a reply. */
  download?: string | readonly string[];
}

export function endpoint<const Definition extends Endpoint>(definition: Definition): Definition {
  return definition;
}

export type RequestPart = 'params' | 'query' | 'body';

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E['reply']>
  : undefined;

/** When a queued write was made, as an ISO instant. */
export const QUEUED_AT_HEADER = 'queued-at';

export const byId = z.object({ id });

export const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;

export const MAX_PAGE_SIZE = 500;

export const pageQuery = z.object({
  limit: wholeNumber(1, MAX_PAGE_SIZE).default(50),
  cursor: z.string().max(200).optional(),
});

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
