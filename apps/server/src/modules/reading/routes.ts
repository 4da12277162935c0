import { ApiError } from '@tandem/core/api/errors';
import { readingApi } from '@tandem/core/api/reading';
import type { Api } from '../../http/api';
import type { Services } from '../../services';

export function readingRoutes(api: Api, { reader }: Services): void {
  api.serveHeavy(readingApi.read, async ({ caller, image, now }) => {
    const { reading } = await reader.read(caller.id, image, now.toISOString().slice(0, 10));
    return reading;
  });

  api.serveHeavy(readingApi.straighten, async ({ caller, image, query }) => ({
    body: await reader.straighten(caller.id, image, { ...query, corners: query.corners ?? null }),
  }));

  api.serveHeavy(readingApi.pdfPage, async ({ caller, image, query }) => {
    const [body] = (await reader.renderPdf(caller.id, image, [query.page])).pages;
    if (!body) throw new ApiError('notFound');
    return { body };
  });
}
