import { readingApi } from '@tandem/core/api/reading';
import { createPhotoReader } from '../../adapters/recognition/photo-reader';
import type { Api } from '../../http/api';

export function readingRoutes(api: Api): void {
  const reader = createPhotoReader();
  api.onClose(reader.close);

  api.serveSlow(readingApi.read, async ({ image, now }) => {
    const { reading } = await reader.read(image, now.toISOString().slice(0, 10));
    return reading;
  });

  api.serveSlow(readingApi.straighten, async ({ image, query }) => ({
    body: await reader.straighten(image, { ...query, corners: query.corners ?? null }),
  }));
}
