import { ApiError } from '@tandem/core/api/errors';
import type { Flight, FlightChanges } from '@tandem/core/api/flights';
import { namesById } from '@tandem/core/flights';
import { inIds, statement } from '../../adapters/database/prepared';
import type { Call } from '../../call';
import { findContacts } from '../contacts';
import { equipment, listEquipment } from '../equipment';
import { listSites, sites } from '../sites';

const NOUNS = { siteId: 'site', operatorId: 'operator', wingId: 'wing', harnessId: 'harness' };
type Reference = keyof typeof NOUNS;

const findSites = statement((db) =>
  db
    .select({ id: sites.id, timezone: sites.timezone })
    .from(sites)
    .where(inIds(sites.id))
    .prepare('find_flight_sites'),
);

const findGear = statement((db) =>
  db
    .select({ id: equipment.id })
    .from(equipment)
    .where(inIds(equipment.id))
    .prepare('find_flight_gear'),
);

async function findByIds<Found extends { id: string }>(
  wanted: (string | null | undefined)[],
  find: (ids: string[]) => Promise<Found[]>,
): Promise<Map<string, Found>> {
  const ids = [...new Set(wanted)].filter((id) => typeof id === 'string');
  return new Map((ids.length > 0 ? await find(ids) : []).map((row) => [row.id, row]));
}

/** Looks up what entries refer to, because a foreign key would accept another account's row. */
export async function findReferences(call: Call, entries: Pick<FlightChanges, Reference>[]) {
  const { db } = call;
  const siteId = await findByIds(
    entries.map((entry) => entry.siteId),
    (ids) => findSites(db).execute({ ids }),
  );
  const operatorId = await findByIds(
    entries.map((entry) => entry.operatorId),
    () => findContacts(call),
  );
  const gear = await findByIds(
    entries.flatMap((entry) => [entry.wingId, entry.harnessId]),
    (ids) => findGear(db).execute({ ids }),
  );
  const visible = { siteId, operatorId, wingId: gear, harnessId: gear };

  return {
    /** `path` leads the field's name in the error. */
    assertVisible(entry: Pick<FlightChanges, Reference>, path = ''): void {
      for (const field of Object.keys(NOUNS) as Reference[]) {
        const id = entry[field];
        if (!id || visible[field].has(id)) continue;
        const message = `That ${NOUNS[field]} does not exist. Choose another`;
        throw new ApiError('notFound', { message, fields: { [path + field]: message } });
      }
    },

    timezoneOf: (id: string | undefined) => siteId.get(id ?? '')?.timezone,

    leftAtOf: (id: string | null | undefined) => operatorId.get(id ?? '')?.leftAt,

    /** A flight flown after leaving an operator is kept, as the pilot's alone. */
    withoutLeftOperator(flight: Flight): Flight {
      const leftAt = operatorId.get(flight.operatorId ?? '')?.leftAt;
      return leftAt && flight.startAt > leftAt ? { ...flight, operatorId: null } : flight;
    },
  };
}

/** The references that an edit changes. One that it keeps may no longer be visible, and may stay. */
export function changedReferences(flight: Flight, changes: FlightChanges) {
  const changed = (Object.keys(NOUNS) as Reference[]).filter(
    (field) => changes[field] !== flight[field],
  );
  return Object.fromEntries(changed.map((field) => [field, changes[field]])) as Pick<
    FlightChanges,
    Reference
  >;
}

export async function findNames(call: Call) {
  const named = [...(await listSites(call)), ...(await findContacts(call))];
  return namesById(named, await listEquipment(call));
}
