import { and, between, count, eq, max, min, sql, sum, type SQL } from 'drizzle-orm';
import type { PassengerSource } from '@tandem/core/api/flights';
import { localDate, type DateRange } from '@tandem/core/dates';
import { FORMER_PILOT } from '@tandem/core/operators';
import type { Call } from '../../http/api';
import { flightEarnings, flights } from '../flights';
import { assertAdmin, memberNames } from '../operators';

/** Whose flights are counted, and what each one brings in. */
interface Scope {
  flights: SQL;
  revenue: SQL;
  operatorId?: string;
}

export function scopeOf(call: Call, operatorId: string | undefined): Scope {
  if (!operatorId) {
    return {
      flights: eq(flights.pilotId, call.caller.id),
      revenue: flightEarnings,
    };
  }
  assertAdmin(call, operatorId);
  return {
    flights: eq(flights.operatorId, operatorId),
    revenue: sql`${flights.price}`,
    operatorId,
  };
}

const within = (scope: Scope, { from, to }: DateRange) =>
  and(scope.flights, between(flights.localDate, from, to));

const tally = (scope: Scope) => ({ flights: count(), revenue: sql<string>`sum(${scope.revenue})` });

/** An end that is left open reaches to the first or last flight. */
export async function closePeriod(call: Call, scope: Scope, { from, to }: Partial<DateRange>) {
  if (from && to) return { from, to };
  const [flown] = await call.db
    .select({ first: min(flights.localDate), last: max(flights.localDate) })
    .from(flights)
    .where(within(scope, { from: from ?? '-infinity', to: to ?? 'infinity' }));
  const otherwise = from ?? to ?? localDate(call.now, call.caller.profile.timezone);
  return { from: from ?? flown?.first ?? otherwise, to: to ?? flown?.last ?? otherwise };
}

export function sumByDay({ db }: Call, scope: Scope, period: DateRange) {
  return db
    .select({ date: flights.localDate, ...tally(scope) })
    .from(flights)
    .where(within(scope, period))
    .groupBy(flights.localDate);
}

export async function sumBySourceAndPilot(call: Call, scope: Scope, period: DateRange) {
  const { operatorId } = scope;
  const names = operatorId ? await memberNames(call, operatorId) : undefined;
  // A plain grouping first: PostgreSQL runs that in parallel, and grouping sets it does not.
  const pairs = call.db
    .select({
      source: flights.passengerSource,
      pilotId: flights.pilotId,
      flights: count().as('flown'),
      revenue: sum(scope.revenue).as('revenue'),
    })
    .from(flights)
    .where(within(scope, period))
    .groupBy(flights.passengerSource, flights.pilotId)
    .as('pairs');
  const rows = await call.db
    .select({
      source: sql<PassengerSource | null>`${pairs.source}`,
      pilotId: pairs.pilotId,
      flights: sum(pairs.flights).mapWith(Number),
      revenue: sql<string>`${sum(pairs.revenue)}`,
    })
    .from(pairs)
    .groupBy(sql`grouping sets ${[pairs.source, pairs.pilotId]}`);

  return {
    sources: rows.flatMap(({ source, pilotId, ...sums }) => (source ? { source, ...sums } : [])),
    pilots: rows.flatMap(({ source, ...sums }) =>
      names && !source ? { ...sums, name: names.get(sums.pilotId ?? '') ?? FORMER_PILOT } : [],
    ),
  };
}
