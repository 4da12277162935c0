import { and, desc, eq } from 'drizzle-orm';
import { addDays, type DateRange } from '@tandem/core/dates';
import { equipmentName } from '@tandem/core/equipment';
import type { Call, Transact } from '../../call';
import { findContacts } from '../contacts';
import { listEquipment } from '../equipment';
import { flights, logPages } from '../flights';
import { listSites } from '../sites';
import type { NamesByKind } from './names';
import { pack, type Parcel } from './parcels';
import { flightImports } from './tables';

export const ownImport = ({ caller }: Call, id: string) =>
  and(eq(flightImports.pilotId, caller.id), eq(flightImports.id, id));

export function listImports({ db, caller }: Call) {
  return db
    .select()
    .from(flightImports)
    .where(eq(flightImports.pilotId, caller.id))
    .orderBy(desc(flightImports.createdAt));
}

/** Of two with one name the later is taken, so those that are put away come first. */
const inUseLast = <Item>(items: Item[], isPutAway: (item: Item) => boolean) =>
  items.toSorted((a, b) => Number(isPutAway(b)) - Number(isPutAway(a)));

export async function findKnownNames(call: Call): Promise<NamesByKind> {
  const gear = inUseLast(await listEquipment(call), ({ retired }) => retired);
  const gearOf = (wanted: string) =>
    gear
      .filter(({ type }) => type === wanted)
      .map((item) => ({ id: item.id, name: equipmentName(item) }));
  // A company that the pilot has left is not shown any more of their flights.
  const operators = (await findContacts(call)).filter(
    ({ isPrivate, archived }) => isPrivate || !archived,
  );
  return {
    site: inUseLast(await listSites(call), ({ archived }) => archived),
    wing: gearOf('wing'),
    harness: gearOf('harness'),
    operator: inUseLast(operators, ({ archived }) => archived).map(({ id, name, isPrivate }) => ({
      id,
      name,
      isCompany: !isPrivate,
    })),
  };
}

/** The flights that the log has on these days. */
export async function findLogged(transact: Transact, { from, to }: DateRange): Promise<Parcel[]> {
  const { timezone, siteId, durationMin, passengerName, importKey } = flights;
  const columns = { timezone, siteId, durationMin, passengerName, importKey };
  // A time in UTC can fall on the day before or after at the site.
  const days = { from: addDays(from, -1), to: addDays(to, 1) };
  const pages: Parcel[] = [];
  for await (const page of logPages(transact, days, columns)) pages.push(pack(page));
  return pages;
}
