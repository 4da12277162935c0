import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { MAX_INVOICE_FLIGHTS } from '@tandem/core/api/invoices';
import { startTimeOf } from '@tandem/core/flights';
import { inOneCell } from '../../../adapters/database/one-cell';
import { flights, logOrder } from '../../flights';
import { profiles } from '../../profile';
import { sites } from '../../sites';
import type { IssuerCall } from '../issuers';
import { among, issuersFlights, termsOfSale, withIssuersRights, type Terms } from './terms';

/** The issuer's flights, newest first, and one more than an invoice takes. */
export async function findPriced(call: IssuerCall, terms: Terms, only: SQL | undefined) {
  const priced = inOneCell({
    ...terms,
    suggested: sql<boolean>`${terms.suggested} is true`,
    unitPrice: sql<string>`(${terms.unitPrice})::text`,
    cashCollected: sql<string | null>`(${terms.cashCollected})::text`,
    id: flights.id,
    startAt: flights.startAt,
    timeKnown: flights.timeKnown,
    timezone: flights.timezone,
    localDate: flights.localDate,
    // A site that is no longer shared with the pilot must not hide its flights.
    siteName: sql<string>`coalesce(${sites.name}, 'Unknown site')`,
    operatorId: flights.operatorId,
    pilotName: sql<string | null>`${call.operatorId ? profiles.name : sql`null`}`,
    passengerName: flights.passengerName,
    passengerSource: flights.passengerSource,
    paymentMethod: flights.paymentMethod,
  });
  const rows = await withIssuersRights(call, async () =>
    call.db
      .select({ priced })
      .from(flights)
      .leftJoin(sites, eq(sites.id, flights.siteId))
      .leftJoin(profiles, eq(profiles.id, flights.pilotId))
      .where(and(issuersFlights(call), isNotNull(terms.unitPrice), only))
      .orderBy(...logOrder.order)
      .limit(MAX_INVOICE_FLIGHTS + 1),
  );
  return rows.map(({ priced }) => Object.assign(priced, { startTime: startTimeOf(priced) ?? '' }));
}

/** Those of the flights that are the issuer's, billed or not. */
export function priceFlights(call: IssuerCall, ids: string[], recipientOperatorId: string | null) {
  return findPriced(call, termsOfSale(call, recipientOperatorId), among(ids));
}
