import { and, between, count, eq, max, min, sql, type SQL } from 'drizzle-orm';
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

/** Sums by day, by source and by pilot, in one pass over the period's flights. */
export async function sumPeriod(call: Call, scope: Scope, period: DateRange) {
  const { operatorId } = scope;
  const names = operatorId ? await memberNames(call, operatorId) : undefined;
  const groups = [flights.localDate, flights.passengerSource, ...(names ? [flights.pilotId] : [])];
  const rows = await call.db
    .select({
      date: sql<string | null>`${flights.localDate}::text`,
      source: sql<PassengerSource | null>`${flights.passengerSource}`,
      pilotId: names ? flights.pilotId : sql<null>`null`,
      sums: tally(scope),
    })
    .from(flights)
    .where(within(scope, period))
    .groupBy(sql`grouping sets ${groups}`);

  return {
    days: rows.flatMap(({ date, sums }) => (date ? { date, ...sums } : [])),
    sources: rows.flatMap(({ source, sums }) => (source ? { source, ...sums } : [])),
    pilots: rows.flatMap(({ date, source, pilotId, sums }) =>
      date || source ? [] : { pilotId, name: names?.get(pilotId ?? '') ?? FORMER_PILOT, ...sums },
    ),
  };
}
