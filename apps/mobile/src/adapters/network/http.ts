import type { WireReply, WireRequest } from '@tandem/core/api/client';
import { ApiError } from '@tandem/core/api/errors';
import { type AxiosProgressEvent, type AxiosResponse, create, isAxiosError, isCancel } from 'axios';
import { serverUrl } from '../system/app-settings';
import { ExplainedError } from '../explained-error';
import { appendFile, type LocalImage } from './form-file';

export type { LocalImage };

const TIMEOUT_MS = 15_000;
/** 40 kbit/s, a poor EDGE signal. */
const SLOWEST_BYTES_PER_MS = 5;
const LONGEST_DRAIN_MS = 120_000;

const http = create({ baseURL: serverUrl, validateStatus: null });

/** Counts from the last bytes that moved, since a photo on a weak signal takes longer in all. */
function startTimeout() {
  const controller = new AbortController();
  const startedAt = Date.now();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = () => clearTimeout(timer);

  // A phone reports bytes as sent once its socket has taken them, a whole photo at once.
  function restart(bytesSent = 0) {
    const stillLeaving = startedAt + bytesSent / SLOWEST_BYTES_PER_MS - Date.now();
    const allowance = Math.min(Math.max(stillLeaving, 0), LONGEST_DRAIN_MS);
    stop();
    timer = setTimeout(() => controller.abort(), TIMEOUT_MS + allowance);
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

async function formOf({ body, upload, attachments }: WireRequest<LocalImage>) {
  const files = upload ? { [upload.field]: upload.file } : attachments;
  if (!files) return undefined;
  const form = new FormData();
  if (body !== undefined) form.append('body', JSON.stringify(body));
  for (const [field, file] of Object.entries(files)) await appendFile(form, field, file);
  return form;
}

export async function sendRequest(request: WireRequest<LocalImage>): Promise<WireReply> {
  const { method, url, headers, body, download, onProgress } = request;
  if (serverUrl === undefined) throw new ExplainedError('This build has no server address');
  const form = await formOf(request);
  // With no body axios would still name a form, and with a form React Native needs it said.
  const contentType = form ? 'multipart/form-data' : body !== undefined && 'application/json';
  const timeout = startTimeout();

  function onUploadProgress({ loaded, progress }: AxiosProgressEvent) {
    timeout.restart(loaded);
    if (progress !== undefined) onProgress?.(progress);
  }

  try {
    const response = await http.request<unknown>({
      method,
      url,
      headers: { ...headers, 'Content-Type': contentType },
      data: form ?? body,
      signal: timeout.signal,
      ...(form && { onUploadProgress }),
      ...(download && { responseType: 'arraybuffer', onDownloadProgress: () => timeout.restart() }),
    });
    return replyOf(response);
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    throw new ApiError(isCancel(error) ? 'timeout' : 'offline');
  } finally {
    timeout.stop();
  }
}
