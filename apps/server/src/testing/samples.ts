import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { flightsApi, type newFlight } from '@tandem/core/api/flights';
import { sitesApi, type newSite } from '@tandem/core/api/sites';
import { memberships, operators } from '../modules/operators';
import type { Pilot, StandIn } from './stand-in';

type FlightEntry = z.input<typeof newFlight>;

export function addSite(pilot: Pilot, site: Partial<z.input<typeof newSite>> = {}) {
  return pilot.call(sitesApi.create, { body: { id: randomUUID(), name: 'Kobala', ...site } });
}

export function flightEntry(siteId: string, fields: Partial<FlightEntry> = {}): FlightEntry {
  return {
    id: randomUUID(),
    siteId,
    startAt: '2027-07-15T10:00:00Z',
    durationMin: 20,
    price: '100.00',
    paymentMethod: 'invoice',
    conditions: 'smooth',
    ...fields,
  };
}

export function addFlight(pilot: Pilot, siteId: string, fields?: Partial<FlightEntry>) {
  return pilot.call(flightsApi.create, { body: flightEntry(siteId, fields) });
}

/** A company whose members have all accepted. Gives its id. */
export async function seedOperator(
  server: StandIn,
  {
    admins,
    pilots = [],
    ...company
  }: { admins: Pilot[]; pilots?: Pilot[] } & Partial<typeof operators.$inferInsert>,
): Promise<string> {
  const id = randomUUID();
  await server.seed(async (db) => {
    await db
      .insert(operators)
      .values({ id, name: 'Sample Tandem d.o.o.', timezone: 'Europe/Ljubljana', ...company });
    await db.insert(memberships).values(
      [...admins, ...pilots].map((member) => ({
        operatorId: id,
        email: member.email,
        userId: member.id,
        role: admins.includes(member) ? ('admin' as const) : ('pilot' as const),
        status: 'active' as const,
      })),
    );
  });
  return id;
}
