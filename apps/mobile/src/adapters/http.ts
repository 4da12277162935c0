import type { WireReply, WireRequest } from '@tandem/core/api/client';
import { ApiError } from '@tandem/core/api/errors';
import { type AxiosResponse, create, isAxiosError } from 'axios';
import { serverUrl } from './app-settings';
import { ExplainedError } from './explained-error';
import { imageForm, type LocalImage } from './image-form';

export type { LocalImage };

const http = create({ baseURL: serverUrl, timeout: 15_000, validateStatus: null });

function replyOf({ status, headers, data }: AxiosResponse<unknown>): WireReply {
  const contentType = String(headers['content-type'] ?? '');
  if (!(data instanceof ArrayBuffer)) return { status, contentType, data };

  const refused = status >= 400 && contentType.startsWith('application/json');
  const bytes = new Uint8Array(data);
  return {
    status,
    contentType,
    data: refused ? JSON.parse(new TextDecoder().decode(bytes)) : bytes,
  };
}

export async function sendRequest(request: WireRequest<LocalImage>): Promise<WireReply> {
  const { method, url, headers, body, image, download } = request;
  if (serverUrl === undefined) throw new ExplainedError('This build has no server address');
  try {
    const response = await http.request<unknown>({
      method,
      url,
      // With no body axios would still name a form, and with an image React Native needs it said.
      headers: { ...headers, 'Content-Type': contentTypeOf(request) },
      data: image ? await imageForm(image) : body,
      responseType: download ? 'arraybuffer' : undefined,
    });
    return replyOf(response);
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const timedOut = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    throw new ApiError(timedOut ? 'timeout' : 'offline');
  }
}

function contentTypeOf({ body, image }: WireRequest<LocalImage>) {
  if (image) return 'multipart/form-data';
  return body === undefined ? false : 'application/json';
}
