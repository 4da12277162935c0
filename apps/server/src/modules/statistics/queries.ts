import { and, between, eq, inArray, max, min, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { PassengerSource } from '@tandem/core/api/flights';
import { localDate, type DateRange } from '@tandem/core/dates';
import { FORMER_PILOT } from '@tandem/core/operators';
import { splitAtMonths, type Sums } from '@tandem/core/statistics';
import { statement } from '../../adapters/database/prepared';
import { onlyRow } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { flights } from '../flights';
import { memberNames } from '../operators';
import { flightSums as sums } from './tables';

/** An end that is left open reaches to the first or last flight. */
export async function closePeriod(
  call: Call,
  { from, to, operatorId }: Partial<DateRange> & { operatorId?: string },
) {
  if (from && to) return { from, to };
  const [flown] = await call.db
    .select({ first: min(flights.localDate), last: max(flights.localDate) })
    .from(flights)
    .where(
      and(
        operatorId ? eq(flights.operatorId, operatorId) : eq(flights.pilotId, call.caller.id),
        between(flights.localDate, from ?? '-infinity', to ?? 'infinity'),
      ),
    );
  const otherwise = from ?? to ?? localDate(call.now, call.caller.profile.timezone);
  return { from: from ?? flown?.first ?? otherwise, to: to ?? flown?.last ?? otherwise };
}

type Part = typeof sums.$inferSelect.part;

/** `range` names the placeholders of its two ends. */
const rowsOf = (span: 'day' | 'month', parts: Part[], range: string) =>
  and(
    eq(sums.scopeId, sql.placeholder('scopeId')),
    // Written into the statement, so that its one plan knows them.
    sql`${eq(sums.span, span)} and ${inArray(sums.part, parts)}`.inlineParams(),
    between(sums.date, sql.placeholder(`${range}From`), sql.placeholder(`${range}To`)),
  );

/** One round trip, and one row of JSON, which is read several times faster than a row a day. */
const readSums = statement((db) => {
  const byDay = (range: string) => sql<Sums['days']>`(
    select coalesce(json_agg(days), '[]') from (
      select date, sum(flights) as flights, sum(cents) as cents from ${sums}
      where ${rowsOf('day', ['tandem'], range)} group by date having sum(flights) > 0) days)`;

  const piece = (span: 'day' | 'month', range: string) =>
    db
      .select()
      .from(sums)
      .where(rowsOf(span, ['solo', 'source', 'pilot'], range));
  const pieces = unionAll(piece('day', 'head'), piece('month', 'months'), piece('day', 'tail'));
  const shares = sql<{ part: Part; key: string; flights: number; cents: number }[]>`(
    select coalesce(json_agg(shares), '[]') from (
      select part, key, sum(flights) as flights, sum(cents) as cents from ${pieces} pieces
      group by part, key having sum(flights) > 0) shares)`;

  return db
    .select({ days: byDay('period'), previousDays: byDay('previous'), shares })
    .from(sql`(select) once`)
    .prepare('read_flight_sums');
});

/** Of the caller's own flights, or of an operator that the caller runs. */
export async function sumFlights(
  call: Call,
  operatorId: string | undefined,
  period: DateRange,
  previous: DateRange,
): Promise<Sums> {
  const ends = Object.entries({ period, previous, ...splitAtMonths(period) }).flatMap(
    ([range, { from, to }]) => [[`${range}From`, from] as const, [`${range}To`, to] as const],
  );
  const scopeId = operatorId ?? call.caller.id;
  const { shares, ...days } = onlyRow(
    await readSums(call.db).execute({ scopeId, ...Object.fromEntries(ends) }),
  );
  const names = operatorId ? await memberNames(call, operatorId) : undefined;
  const sharesOf = (wanted: Part) => shares.filter(({ part }) => part === wanted);

  return {
    ...days,
    previousPeriod: previous,
    soloFlights: sharesOf('solo')[0]?.flights ?? 0,
    sources: sharesOf('source').map(({ key, ...sum }) => ({
      ...sum,
      source: key as PassengerSource,
    })),
    pilots: sharesOf('pilot').map(({ key, ...sum }) => ({
      ...sum,
      pilotId: key || null,
      name: names?.get(key) ?? FORMER_PILOT,
    })),
  };
}
