import { createClient, type WireRequest } from '@tandem/core/api/client';
import { ApiError } from '@tandem/core/api/errors';

function contentOf({ body, upload, attachments }: Partial<WireRequest<Uint8Array>>) {
  const files = upload ? { [upload.field]: upload.file } : attachments;
  if (files) {
    const form = new FormData();
    if (body !== undefined) form.set('body', JSON.stringify(body));
    for (const [name, file] of Object.entries(files)) {
      form.set(name, new Blob([new Uint8Array(file)]), name);
    }
    return { body: form };
  }
  return body === undefined
    ? {}
    : { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
}

/** Calls a server over real HTTP: `call` as the app does, `send` for the bare response. */
export function connect(origin: string, jwt?: string) {
  function send(method: string, url: string, request: Partial<WireRequest<Uint8Array>> = {}) {
    const { body, headers } = contentOf(request);
    return fetch(origin + url, {
      method,
      body,
      headers: { ...headers, ...request.headers, ...(jwt && { authorization: `Bearer ${jwt}` }) },
    });
  }

  const call = createClient<Uint8Array>(async (request) => {
    try {
      const response = await send(request.method, request.url, request);
      const contentType = response.headers.get('content-type') ?? '';
      const data = contentType.includes('json')
        ? await response.json()
        : new Uint8Array(await response.arrayBuffer());
      return { status: response.status, contentType, data };
    } catch {
      throw new ApiError('offline');
    }
  });

  return { call, send };
}
