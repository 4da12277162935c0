import { ApiError } from '@tandem/core/api/errors';
import { healthApi } from '@tandem/core/api/health';
import type { Api } from '../../http/api';
import type { Services } from '../../services';

export function healthRoutes(api: Api, { database }: Services): void {
  api.servePublic(healthApi.check, () =>
    database
      .transaction(async () => ({ status: 'ok' as const }))
      .catch(() => {
        throw new ApiError('unavailable');
      }),
  );
}
