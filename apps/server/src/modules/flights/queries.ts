import { and, count, eq, gte, lte, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Flight, FlightFilter } from '@tandem/core/api/flights';
import { instant, isoDate } from '@tandem/core/dates';
import { foldForSearch, id } from '@tandem/core/fields';
import { addTotals } from '@tandem/core/flights';
import { keyset, readInIndexOrder } from '../../adapters/database/paging';
import { onlyRow } from '../../adapters/database/rows';
import type { Call, Transact } from '../../http/api';
import { flights } from './tables';

const EXPORT_PAGE_SIZE = 1000;

export const logOrder = keyset<Pick<Flight, 'localDate' | 'startAt' | 'id'>>({
  columns: [flights.localDate, flights.startAt, flights.id],
  positionOf: (flight) => [flight.localDate, flight.startAt, flight.id],
  position: z.tuple([isoDate, instant, id]),
});

/** Core's `earningsOf`, for sums in the database: zero where it is unknown. */
export const flightEarnings = sql<string>`coalesce(${flights.pilotFee}, ${flights.price}, 0.00)`;

function matching({ caller }: Call, filter: FlightFilter) {
  const { from, to, siteId, operatorId, kind, passenger } = filter;
  return and(
    eq(flights.pilotId, caller.id),
    from ? gte(flights.localDate, from) : undefined,
    to ? lte(flights.localDate, to) : undefined,
    siteId ? eq(flights.siteId, siteId) : undefined,
    operatorId ? eq(flights.operatorId, operatorId) : undefined,
    kind ? eq(flights.kind, kind) : undefined,
    passenger
      ? sql`strpos(${flights.passengerSearch}, ${foldForSearch(passenger)}) > 0`
      : undefined,
  );
}

export async function listFlights(
  call: Call,
  query: FlightFilter & { limit: number; cursor?: string },
) {
  await readInIndexOrder(call.db);
  const rows = await call.db
    .select()
    .from(flights)
    .where(and(matching(call, query), logOrder.after(query.cursor)))
    .orderBy(...logOrder.order)
    .limit(query.limit + 1);
  return logOrder.page(rows, query.limit);
}

/** Each page has its own transaction, so a slow download holds neither memory nor a connection. */
export async function* wholeLog(transact: Transact): AsyncGenerator<Flight[]> {
  let cursor: string | undefined;
  do {
    const page = await transact((call) => listFlights(call, { limit: EXPORT_PAGE_SIZE, cursor }));
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export async function findFlight(call: Call, flightId: string): Promise<Flight> {
  return onlyRow(
    await call.db
      .select()
      .from(flights)
      .where(and(matching(call, {}), eq(flights.id, flightId))),
  );
}

export async function flightTotals(call: Call, filter: FlightFilter) {
  const wings = await call.db
    .select({
      wingId: flights.wingId,
      flights: count(),
      minutes: sql`coalesce(sum(${flights.durationMin}), 0)`.mapWith(Number),
      earnings: sql<string>`sum(${flightEarnings})`,
    })
    .from(flights)
    .where(matching(call, filter))
    .groupBy(flights.wingId);
  return { ...addTotals(wings), wings: wings.sort((a, b) => b.minutes - a.minutes) };
}
