import { count, sql } from 'drizzle-orm';
import type { FlightFilter } from '@tandem/core/api/flights';
import { localDate, type IsoDate } from '@tandem/core/dates';
import { currentDocuments } from '@tandem/core/documents';
import { lastMonths } from '@tandem/core/flights';
import { statementPage, type Experience } from '@tandem/core/statement';
import { readAhead } from '../../adapters/heavy-work/read-ahead';
import type { Call, Transact } from '../../call';
import { listDocuments } from '../documents';
import { logPages, matching, sumOfMinutes } from './queries';
import { findNames } from './references';
import { flights } from './tables';

const tally = () => ({ kind: flights.kind, flights: count(), minutes: sumOfMinutes() });

function tallyByYearAndWing(call: Call, filter: FlightFilter) {
  const year = sql<number>`date_part('year', ${flights.localDate})`;
  return call.db
    .select({
      ...tally(),
      year,
      wingId: flights.wingId,
      untimed: sql`count(*) - count(${flights.durationMin})`.mapWith(Number),
      first: sql<IsoDate>`min(${flights.localDate})::text`,
    })
    .from(flights)
    .where(matching(call, filter))
    .groupBy(year, flights.kind, flights.wingId);
}

async function findExperience(call: Call, filter: FlightFilter): Promise<Experience> {
  const { db, caller, now } = call;
  const today = localDate(now, caller.profile.timezone);
  async function inLast(months: number) {
    const period = lastMonths(months, today);
    const within = matching(call, { ...filter, ...period });
    return {
      period,
      tallies: await db.select(tally()).from(flights).where(within).groupBy(flights.kind),
    };
  }
  return {
    pilot: caller.profile,
    licences: currentDocuments(await listDocuments(db)).filter(({ type }) => type === 'licence'),
    filter,
    names: await findNames(call),
    today,
    tallies: await tallyByYearAndWing(call, filter),
    recent: { last12: await inLast(12), last24: await inLast(24) },
  };
}

export async function* streamStatement(
  transact: Transact,
  filter: FlightFilter,
  listFlights: boolean,
) {
  const page = statementPage(await transact((call) => findExperience(call, filter)));
  yield page.start;
  if (listFlights) {
    const { kind, timezone, timeKnown, siteId, wingId, durationMin } = flights;
    const columns = { kind, timezone, timeKnown, siteId, wingId, durationMin };
    yield page.list.start;
    for await (const listed of readAhead(logPages(transact, filter, columns)))
      yield page.list.rows(listed);
    yield page.list.end;
  }
  yield page.end;
}
