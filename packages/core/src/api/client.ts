import type { z } from 'zod';
import { QUEUED_AT_HEADER, type Endpoint, type ReplyOf, type RequestPart } from './endpoint';
import { ApiError, errorReply } from './errors';

export interface WireRequest<Image> {
  method: Endpoint['method'];
  /** From `/api`, with its query string. */
  url: string;
  headers: Record<string, string>;
  body: unknown;
  image: Image | undefined;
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

export type CallInput<E extends Endpoint, Image = never> = {
  [Part in RequestPart & keyof E]: z.input<E[Part]>;
} & (E extends { upload: 'image' } ? { image: Image } : unknown) & { queuedAt?: string };

export type CallResult<E extends Endpoint> = E extends { download: string }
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
  queuedAt?: string;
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

/** Trusts only answers in our own shape, since a captive portal answers everything with a page. */
function resultOf({ reply, download }: Endpoint, { status, contentType, data }: WireReply) {
  if (status >= 400) {
    const refusal = errorReply.safeParse(data).data;
    throw refusal ? new ApiError(refusal.code, refusal) : new ApiError('badReply');
  }
  if (reply) {
    const parsed = reply.safeParse(data);
    if (parsed.success) return parsed.data;
  } else if (download) {
    if (contentType.startsWith(download)) return data;
  } else if (status === 204) {
    return undefined;
  }
  throw new ApiError('badReply');
}

export function createClient<Image = never>(transport: Transport<Image>): Client<Image> {
  return async <E extends Endpoint>(endpoint: E, ...[input]: CallArguments<E, Image>) => {
    const { params, query, body, image, queuedAt } = (input ?? {}) as AnyInput<Image>;
    const answer = await transport({
      method: endpoint.method,
      url: urlOf(endpoint.path, params, query),
      headers: queuedAt ? { [QUEUED_AT_HEADER]: queuedAt } : {},
      body,
      image,
      download: endpoint.download !== undefined,
    });
    return resultOf(endpoint, answer) as CallResult<E>;
  };
}
