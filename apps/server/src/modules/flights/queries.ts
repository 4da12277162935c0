import { and, count, eq, getTableColumns, gte, lte, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Flight, FlightFilter } from '@tandem/core/api/flights';
import { instant, isoDate } from '@tandem/core/dates';
import { foldForSearch, id } from '@tandem/core/fields';
import { addTotals } from '@tandem/core/flights';
import { inOneCell } from '../../adapters/database/one-cell';
import { keyset, readInIndexOrder } from '../../adapters/database/paging';
import { onlyRow } from '../../adapters/database/rows';
import type { Call, Transact } from '../../call';
import { flights } from './tables';

const STREAMED_PAGE_SIZE = 250;

export const logOrder = keyset<Pick<Flight, 'localDate' | 'startAt' | 'id'>>({
  columns: [flights.localDate, flights.startAt, flights.id],
  positionOf: (flight) => [flight.localDate, flight.startAt, flight.id],
  position: z.tuple([isoDate, instant, id]),
});

/** Core's `earningsOf`, for sums in the database: zero where it is unknown. */
const flightEarnings = sql<string>`coalesce(${flights.pilotFee}, ${flights.price}, 0.00)`;

export const sumOfMinutes = () => sql`coalesce(sum(${flights.durationMin}), 0)`.mapWith(Number);

export function matching({ caller }: Call, filter: FlightFilter) {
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

type Columns = Record<string, PgColumn>;
type LogQuery = FlightFilter & { limit: number; cursor?: string };
type LogRow<Wanted> = Pick<
  typeof flights.$inferSelect,
  (keyof Wanted & keyof typeof flights.$inferSelect) | 'id' | 'localDate' | 'startAt'
>;

async function pageOfLog<Wanted extends Columns>(call: Call, query: LogQuery, columns: Wanted) {
  await readInIndexOrder(call.db);
  const { id, localDate, startAt } = flights;
  const rows = await call.db
    .select({ flight: inOneCell({ ...columns, id, localDate, startAt }) })
    .from(flights)
    .where(and(matching(call, query), logOrder.after(query.cursor)))
    .orderBy(...logOrder.order)
    .limit(query.limit + 1);
  return logOrder.page(
    rows.map(({ flight }) => flight as LogRow<Wanted>),
    query.limit,
  );
}

export function listFlights(call: Call, query: LogQuery) {
  return pageOfLog(call, query, getTableColumns(flights));
}

/** Each page has its own transaction, so a slow reader holds neither memory nor a connection. */
export async function* logPages<Wanted extends Columns>(
  transact: Transact,
  filter: FlightFilter,
  columns: Wanted,
) {
  let cursor: string | undefined;
  do {
    const query = { ...filter, limit: STREAMED_PAGE_SIZE, cursor };
    const page = await transact((call) => pageOfLog(call, query, columns));
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export function wholeLog(transact: Transact, filter: FlightFilter = {}): AsyncGenerator<Flight[]> {
  return logPages(transact, filter, getTableColumns(flights));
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
      minutes: sumOfMinutes(),
      earnings: sql<string>`sum(${flightEarnings})`,
    })
    .from(flights)
    .where(matching(call, filter))
    .groupBy(flights.wingId);
  return { ...addTotals(wings), wings: wings.sort((a, b) => b.minutes - a.minutes) };
}
