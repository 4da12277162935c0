import type { WireReply, WireRequest } from '@tandem/core/api/client';
import { ApiError } from '@tandem/core/api/errors';
import { type AxiosResponse, create, isAxiosError, isCancel } from 'axios';
import { serverUrl } from '../system/app-settings';
import { ExplainedError } from '../explained-error';
import { imageForm, type LocalImage } from './image-form';

export type { LocalImage };

const TIMEOUT_MS = 15_000;

const http = create({ baseURL: serverUrl, validateStatus: null });

/** Counts from the last bytes that moved, since a photo on a weak signal takes longer in all. */
function startTimeout() {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = () => clearTimeout(timer);
  function restart() {
    stop();
    timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  }
  restart();
  return { signal: controller.signal, restart, stop };
}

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
  const data = image ? await imageForm(image) : body;
  const timeout = startTimeout();
  try {
    const response = await http.request<unknown>({
      method,
      url,
      // With no body axios would still name a form, and with an image React Native needs it said.
      headers: { ...headers, 'Content-Type': contentTypeOf(request) },
      data,
      signal: timeout.signal,
      ...(image && { onUploadProgress: timeout.restart }),
      ...(download && { responseType: 'arraybuffer', onDownloadProgress: timeout.restart }),
    });
    return replyOf(response);
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    throw new ApiError(isCancel(error) ? 'timeout' : 'offline');
  } finally {
    timeout.stop();
  }
}

function contentTypeOf({ body, image }: WireRequest<LocalImage>) {
  if (image) return 'multipart/form-data';
  return body === undefined ? false : 'application/json';
}
