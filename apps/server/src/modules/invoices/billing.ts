import { and, asc, count, desc, eq, gte, isNull, lte, or, sql, sum, type SQL } from 'drizzle-orm';
import {
  MAX_INVOICE_FLIGHTS,
  type AnnexFlight,
  type UnbilledQuery,
} from '@tandem/core/api/invoices';
import { addMonths, monthRange, wallClock } from '@tandem/core/dates';
import { flightsOn } from '@tandem/core/invoices';
import { withSystemRights } from '../../adapters/database/rights';
import { flightEarnings, flights, logOrder } from '../flights';
import { sites } from '../sites';
import type { IssuerCall } from './issuers';
import { findInvoice } from './queries';
import { invoiceLines, invoices } from './tables';

const MONTHS_SUGGESTED = 12;

type WhyFullPrice = AnnexFlight['whyFullPrice'];

/** An operator may not itself read its pilots' sites and invoices, nor write their flights. */
export function withIssuersRights<Result>(call: IssuerCall, work: () => Promise<Result>) {
  return call.operatorId ? withSystemRights(call.db, work) : work();
}

export const issuersFlights = ({ operatorId, issuerId }: IssuerCall) =>
  eq(operatorId ? flights.operatorId : flights.pilotId, issuerId);

export const among = (ids: string[]) => sql`${flights.id} = any(${sql.param(ids)}::uuid[])`;

const awaitingInvoice = eq(flights.paymentMethod, 'invoice');

/**
 * Nobody pays twice for a flight. It has two sales at most, in either order: the pilot's to the
 * operator it was flown for, and that operator's to its own customer.
 */
function termsOfSale(call: IssuerCall, recipientOperatorId: string | null | SQL) {
  if (call.operatorId) {
    const soldToOperator = sql`exists (select from ${invoiceLines}
      join ${invoices} on ${invoices.id} = ${invoiceLines.invoiceId}
      where ${invoiceLines.id} = ${flights.invoiceLineId}
        and ${invoices.recipientOperatorId} = ${flights.operatorId})`;
    return {
      billable: sql<boolean>`(${flights.operatorInvoiceLineId} is null and (${flights.invoiceLineId} is null or ${soldToOperator}))`,
      suggested: awaitingInvoice,
      unitPrice: sql<string>`${flights.price}`,
      whyFullPrice: sql<WhyFullPrice>`null`,
    };
  }
  const recipient = sql`${recipientOperatorId}::uuid`;
  const toItsOperator = sql`((${flights.operatorId} = ${recipient}) is true)`;
  return {
    billable: sql<boolean>`(${flights.invoiceLineId} is null and (${flights.operatorInvoiceLineId} is null or ${toItsOperator}))`,
    suggested: sql`(${toItsOperator} or (${recipient} is null and ${flights.operatorId} is null and ${awaitingInvoice}))`,
    unitPrice: sql<string>`case when ${toItsOperator} then ${flightEarnings} else ${flights.price} end`,
    whyFullPrice: sql<WhyFullPrice>`case when ${recipient} is null then null
      when not ${toItsOperator} then 'notForRecipient'
      when ${flights.pilotFee} is null then 'noFee' end`,
  };
}

type Terms = ReturnType<typeof termsOfSale>;

async function findPriced(call: IssuerCall, terms: Terms, only: SQL | undefined) {
  const rows = await withIssuersRights(call, async () =>
    call.db
      .select({
        id: flights.id,
        startAt: flights.startAt,
        timezone: flights.timezone,
        localDate: flights.localDate,
        // A site that is no longer shared with the pilot must not hide its flights.
        siteName: sql<string>`coalesce(${sites.name}, 'Unknown site')`,
        passengerName: flights.passengerName,
        paymentMethod: flights.paymentMethod,
        unitPrice: terms.unitPrice,
        whyFullPrice: terms.whyFullPrice,
        billable: terms.billable,
      })
      .from(flights)
      .leftJoin(sites, eq(sites.id, flights.siteId))
      .where(and(issuersFlights(call), only))
      .orderBy(...logOrder.order)
      .limit(MAX_INVOICE_FLIGHTS + 1),
  );
  return rows.map((row) => ({ ...row, startTime: wallClock(row.startAt, row.timezone).time }));
}

/** Those of the flights that are the issuer's, billed or not. */
export function priceFlights(call: IssuerCall, ids: string[], recipientOperatorId: string | null) {
  return findPriced(call, termsOfSale(call, recipientOperatorId), among(ids));
}

/** A flight for one operator is not offered for another's invoice. */
function notFlownForAnother(operatorId: string | null) {
  if (operatorId === null) return undefined;
  return or(isNull(flights.operatorId), eq(flights.operatorId, operatorId));
}

export async function listUnbilledFlights(call: IssuerCall, query: UnbilledQuery) {
  const { recipientOperatorId = null, from, to, only, invoiceId, cursor } = query;
  const terms = termsOfSale(call, recipientOperatorId);
  const listed = invoiceId && flightsOn((await findInvoice(call, invoiceId)).lines);
  const wanted = and(
    terms.billable,
    only && terms.suggested,
    from ? gte(flights.localDate, from) : undefined,
    to ? lte(flights.localDate, to) : undefined,
    listed ? among(listed.map(({ id }) => id)) : notFlownForAnother(recipientOperatorId),
    logOrder.after(cursor),
  );
  return logOrder.page(await findPriced(call, terms, wanted), MAX_INVOICE_FLIGHTS);
}

/** What each month's invoice to each operator, or to customers, would start with. */
export function unbilledByMonth(call: IssuerCall) {
  const operatorId = sql<string | null>`${call.operatorId ? sql`null::uuid` : flights.operatorId}`;
  const { billable, suggested, unitPrice } = termsOfSale(call, operatorId);
  const since = monthRange(addMonths(call.today, -MONTHS_SUGGESTED)).from;
  // By day first: an index gives that order, and a month is then worked out once a day.
  const days = call.db
    .select({
      operatorId: operatorId.as('recipient'),
      month: sql<string>`to_char(${flights.localDate}, 'YYYY-MM')`.as('month'),
      count: count().as('flown'),
      total: sum(unitPrice).as('total'),
    })
    .from(flights)
    .where(and(issuersFlights(call), gte(flights.localDate, since), billable, suggested))
    .groupBy(flights.operatorId, flights.localDate)
    .as('days');
  const flown = sum(days.count).mapWith(Number);
  return withIssuersRights(call, async () =>
    call.db
      .select({
        operatorId: days.operatorId,
        month: days.month,
        count: flown,
        total: sql<string>`${sum(days.total)}`,
      })
      .from(days)
      .groupBy(sql`${days.operatorId}, ${days.month}`)
      .orderBy(desc(days.month), desc(flown), asc(days.operatorId)),
  );
}
