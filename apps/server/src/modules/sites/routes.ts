import { eq } from 'drizzle-orm';
import { invalidField } from '@tandem/core/api/errors';
import { sitesApi, type Site } from '@tandem/core/api/sites';
import { timezoneOfPlace } from '@tandem/core/sites';
import { insertOnce, onlyRow, updateById, wholeList } from '../../adapters/database/rows';
import type { Call } from '../../call';
import type { Api } from '../../http/api';
import { assertAdmin, operators } from '../operators';
import { listSites } from './queries';
import { sites } from './tables';

function withWholeCoordinates(site: Site): Site {
  if ((site.lat === null) === (site.lon === null)) return site;
  throw invalidField(site.lat === null ? 'lat' : 'lon', 'Give both coordinates, or neither');
}

async function homeTimezone({ db, caller }: Call, operatorId: string | null | undefined) {
  if (!operatorId) return caller.profile.timezone;
  return onlyRow(await db.select().from(operators).where(eq(operators.id, operatorId))).timezone;
}

export function siteRoutes(api: Api): void {
  api.serve(sitesApi.list, async (call) => wholeList(await listSites(call)));

  api.serve(sitesApi.create, async (call) => {
    const { db, caller, body, now } = call;
    if (body.operatorId) assertAdmin(call, body.operatorId);
    const timezone =
      body.timezone ?? timezoneOfPlace(body) ?? (await homeTimezone(call, body.operatorId));
    const values = { ...body, timezone, ownerId: caller.id, createdAt: now.toISOString() };
    return withWholeCoordinates(await insertOnce(db, sites, values, eq(sites.ownerId, caller.id)));
  });

  api.serve(sitesApi.update, async (call) => {
    const { db, params, body } = call;
    const stored = onlyRow(await db.select().from(sites).where(eq(sites.id, params.id)));
    if (stored.operatorId) {
      assertAdmin(call, stored.operatorId);
      // Its members' flights and its shifts go on naming the site.
      if (body.operatorId !== undefined && body.operatorId !== stored.operatorId) {
        throw invalidField('operatorId', 'A shared site stays with its operator');
      }
    } else if (body.operatorId) {
      assertAdmin(call, body.operatorId);
    }
    return withWholeCoordinates(await updateById(db, sites, params.id, body));
  });

  api.serve(sitesApi.remove, ({ db, params }) =>
    updateById(db, sites, params.id, { archived: true }),
  );
}
