import type { z } from 'zod';
import { QUEUED_AT_HEADER, type Endpoint, type ReplyOf, type RequestPart } from './endpoint';
import { ApiError, errorOf } from './errors';

export interface WireRequest<Image> {
  method: Endpoint['method'];
  /** From `/api`, with its query string. */
  url: string;
  headers: Record<string, string>;
  body: unknown;
  /** Sent as a multipart form, in place of a body. */
  upload: { field: string; file: Image } | undefined;
  /** Sent with the body as one multipart form, in which the part `body` holds its JSON. */
  attachments: Record<string, Image> | undefined;
  /** Told the share of the upload that has gone, from 0 to 1. */
  onProgress: ((sent: number) => void) | undefined;
  /** Whether a successful answer is wanted as bytes. An error is JSON either way. */
  download: boolean;
}

export interface WireReply {
  status: number;
  contentType: string;
  /** Parsed JSON, a `Uint8Array` for a download, or whatever else arrived. */
  data: unknown;
}

/** Resolves for any status, and rejects with `offline` or `timeout` when nothing arrives. */
export type Transport<Image> = (request: WireRequest<Image>) => Promise<WireReply>;

type Upload<Field extends string, Image> = Record<Field, Image> & {
  onProgress?: (sent: number) => void;
};

/** A part whose schema takes `undefined` may be left out. */
type Parts<E extends Endpoint> = {
  [Part in RequestPart & keyof E as undefined extends z.input<E[Part]> ? never : Part]: z.input<
    E[Part]
  >;
} & { [Part in RequestPart & keyof E]?: z.input<E[Part]> };

export type CallInput<E extends Endpoint, Image = never> = Parts<E> &
  (E extends { upload: string } ? Upload<E['upload'], Image> : unknown) &
  (E extends { attachments: readonly (infer Name extends string)[] }
    ? { attachments?: Partial<Record<Name, Image>> }
    : unknown) & { queuedAt?: string; token?: string };

export type CallResult<E extends Endpoint> = E extends { download: unknown }
  ? Uint8Array
  : ReplyOf<E>;

export type CallArguments<E extends Endpoint, Image = never> =
  object extends CallInput<E, Image> ? [input?: CallInput<E, Image>] : [input: CallInput<E, Image>];

export type Client<Image = never> = <E extends Endpoint>(
  endpoint: E,
  ...input: CallArguments<E, Image>
) => Promise<CallResult<E>>;

type UrlValues = Record<string, string | number | boolean | null | undefined>;

interface AnyInput<Image> {
  params?: UrlValues;
  query?: UrlValues;
  body?: unknown;
  image?: Image;
  file?: Image;
  attachments?: Record<string, Image | undefined>;
  onProgress?: (sent: number) => void;
  queuedAt?: string;
  token?: string;
}

function urlOf(path: string, params: UrlValues = {}, query: UrlValues = {}): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const search = Object.entries(query)
    .flatMap(([name, value]) =>
      value === undefined || value === null ? [] : `${name}=${encodeURIComponent(value)}`,
    )
    .join('&');
  return `/api${filled}${search && `?${search}`}`;
}

const isUnlistedValue = (issue: z.core.$ZodIssue) => issue.code === 'invalid_value';

/** Trusts only answers in our own shape, since a captive portal answers everything with a page. */
function resultOf({ reply, download }: Endpoint, { status, contentType, data }: WireReply) {
  if (status >= 400) throw errorOf(status, data);
  if (reply) {
    const parsed = reply.safeParse(data);
    if (parsed.success) return parsed.data;
    // Phones update late, so a newer server may name a type or a status that this app lacks.
    if (parsed.error.issues.every(isUnlistedValue)) return data;
  } else if (download) {
    if ([download].flat().some((type) => contentType.startsWith(type))) return data;
  } else if (status === 204) {
    return undefined;
  }
  throw new ApiError('badReply');
}

export function createClient<Image = never>(transport: Transport<Image>): Client<Image> {
  return async <E extends Endpoint>(endpoint: E, ...[input]: CallArguments<E, Image>) => {
    const { params, query, body, queuedAt, token, onProgress, ...files } = (input ??
      {}) as AnyInput<Image>;
    const field = endpoint.upload;
    const file = field && files[field];
    const attached = Object.entries(files.attachments ?? {}).filter(
      (entry): entry is [string, Image] => entry[1] !== undefined,
    );
    const answer = await transport({
      method: endpoint.method,
      url: urlOf(endpoint.path, params, query),
      headers: {
        ...(queuedAt && { [QUEUED_AT_HEADER]: queuedAt }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body,
      upload: field && file ? { field, file } : undefined,
      attachments: attached.length > 0 ? Object.fromEntries(attached) : undefined,
      onProgress,
      download: endpoint.download !== undefined,
    });
    return resultOf(endpoint, answer) as CallResult<E>;
  };
}
