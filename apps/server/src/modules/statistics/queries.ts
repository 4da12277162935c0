import { and, between, count, eq, inArray, max, min, sql, type SQL } from 'drizzle-orm';
import type { PassengerSource } from '@tandem/core/api/flights';
import { localDate, type DateRange } from '@tandem/core/dates';
import { withSystemRights } from '../../adapters/database/rights';
import type { Call } from '../../http/api';
import { flightEarnings, flights } from '../flights';
import { assertAdmin } from '../operators';
import { profiles } from '../profile';

const FORMER_PILOT = 'Former pilot';

/** Whose flights are counted, and what each one brings in. */
interface Scope {
  flights: SQL;
  revenue: SQL;
  byPilot: boolean;
}

export function scopeOf(call: Call, operatorId: string | undefined): Scope {
  if (!operatorId) {
    return {
      flights: eq(flights.pilotId, call.caller.id),
      revenue: flightEarnings,
      byPilot: false,
    };
  }
  assertAdmin(call, operatorId);
  return {
    flights: eq(flights.operatorId, operatorId),
    revenue: sql`${flights.price}`,
    byPilot: true,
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

/** Admins may not read profiles, so the names of those who flew for them come by the system's path. */
async function withNames<Entry extends { pilotId: string | null }>({ db }: Call, entries: Entry[]) {
  const ids = entries.flatMap(({ pilotId }) => pilotId ?? []);
  const found = await withSystemRights(db, () =>
    db
      .select({ id: profiles.id, name: profiles.name })
      .from(profiles)
      .where(inArray(profiles.id, ids)),
  );
  const names = new Map<string | null, string>(found.map(({ id, name }) => [id, name]));
  return entries.map((entry) => ({ ...entry, name: names.get(entry.pilotId) ?? FORMER_PILOT }));
}

/** Sums by day, by source and by pilot, in one pass over the period's flights. */
export async function sumPeriod(call: Call, scope: Scope, period: DateRange) {
  const groups = [
    flights.localDate,
    flights.passengerSource,
    ...(scope.byPilot ? [flights.pilotId] : []),
  ];
  const rows = await call.db
    .select({
      date: sql<string | null>`${flights.localDate}::text`,
      source: sql<PassengerSource | null>`${flights.passengerSource}`,
      pilotId: scope.byPilot ? flights.pilotId : sql<null>`null`,
      sums: tally(scope),
    })
    .from(flights)
    .where(within(scope, period))
    .groupBy(sql`grouping sets ${groups}`);

  const pilots = rows.flatMap(({ date, source, pilotId, sums }) =>
    date || source ? [] : { pilotId, ...sums },
  );
  return {
    days: rows.flatMap(({ date, sums }) => (date ? { date, ...sums } : [])),
    sources: rows.flatMap(({ source, sums }) => (source ? { source, ...sums } : [])),
    pilots: pilots.length > 0 ? await withNames(call, pilots) : [],
  };
}
