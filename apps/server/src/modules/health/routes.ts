import { sql } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import { healthApi } from '@tandem/core/api/health';
import type { Db } from '../../adapters/database/connection';
import type { Api } from '../../http/api';
import type { Services } from '../../services';

/** A database whose disk is full may still answer, but only reads. */
async function takesWrites(db: Db): Promise<boolean> {
  const [setting] = await db
    .select({ readOnly: sql<string>`read_only` })
    .from(sql`current_setting('transaction_read_only') as read_only`);
  return setting?.readOnly === 'off';
}

export function healthRoutes(api: Api, { database }: Services): void {
  api.servePublic(healthApi.check, async () => {
    const isWell = await database.transaction(takesWrites).catch(() => false);
    if (!isWell) throw new ApiError('unavailable');
    return { status: 'ok' as const };
  });
}
