import { and, asc, count, desc, eq, gte, isNotNull, isNull, lte, or, sql, sum } from 'drizzle-orm';
import { MAX_INVOICE_FLIGHTS, type UnbilledQuery } from '@tandem/core/api/invoices';
import { foldForSearch } from '@tandem/core/fields';
import { flightsOn, isStray } from '@tandem/core/invoices';
import { flights, logOrder } from '../../flights';
import type { IssuerCall } from '../issuers';
import { findInvoice } from '../queries';
import { invoiceLines, invoices } from '../tables';
import { findPriced, priceFlights } from './pricing';
import { issuersFlights, termsOfSale, withIssuersRights } from './terms';

/** A flight for one operator is not offered for another's invoice. */
function notFlownForAnother(operatorId: string | null) {
  if (operatorId === null) return undefined;
  return or(isNull(flights.operatorId), eq(flights.operatorId, operatorId));
}

/** A flight that is not the recipient's stays only if the issuer had ticked it as such. */
async function stillToBill(
  call: IssuerCall,
  invoiceId: string,
  recipientOperatorId: string | null,
) {
  const invoice = await findInvoice(call, invoiceId);
  const listed = flightsOn(invoice.lines);
  const isSameSale = invoice.recipientOperatorId === recipientOperatorId;
  const ticked = new Map(listed.filter(isStray).map((flight) => [flight.id, flight]));
  const present = await priceFlights(
    call,
    listed.map(({ id }) => id),
    recipientOperatorId,
  );
  return present.filter((flight) => {
    const wasTicked = isSameSale && ticked.get(flight.id)?.flownForOther === flight.flownForOther;
    return flight.billable && (!isStray(flight) || wasTicked);
  });
}

export async function listUnbilledFlights(call: IssuerCall, query: UnbilledQuery) {
  const { recipientOperatorId = null, invoiceId, from, to, pilotId, passenger } = query;
  if (invoiceId) {
    return { items: await stillToBill(call, invoiceId, recipientOperatorId), nextCursor: null };
  }
  const terms = termsOfSale(call, recipientOperatorId);
  const wanted = and(
    terms.billable,
    query.only && terms.suggested,
    notFlownForAnother(recipientOperatorId),
    from ? gte(flights.localDate, from) : undefined,
    to ? lte(flights.localDate, to) : undefined,
    pilotId ? eq(flights.pilotId, pilotId) : undefined,
    query.passengerSource && eq(flights.passengerSource, query.passengerSource),
    passenger
      ? sql`strpos(${flights.passengerSearch}, ${foldForSearch(passenger)}) > 0`
      : undefined,
    logOrder.after(query.cursor),
  );
  return logOrder.page(await findPriced(call, terms, wanted), MAX_INVOICE_FLIGHTS);
}

const monthFlown = sql<string>`to_char(${flights.localDate}, 'YYYY-MM')`;

function suggestedByMonth(call: IssuerCall) {
  const operatorId = sql<string | null>`${call.operatorId ? sql`null::uuid` : flights.operatorId}`;
  const { billable, suggested, unitPrice } = termsOfSale(call, operatorId);
  // By day first: an index gives that order, and a month is then worked out once a day.
  const days = call.db
    .select({
      operatorId: operatorId.as('recipient'),
      month: monthFlown.as('month'),
      count: count().as('flown'),
      total: sum(unitPrice).as('total'),
    })
    .from(flights)
    .where(and(issuersFlights(call), billable, suggested, isNotNull(unitPrice)))
    .groupBy(flights.operatorId, flights.localDate)
    .as('days');
  const flown = sum(days.count).mapWith(Number);
  return call.db
    .select({
      operatorId: days.operatorId,
      month: days.month,
      count: flown,
      total: sql<string>`${sum(days.total)}`,
    })
    .from(days)
    .groupBy(sql`${days.operatorId}, ${days.month}`)
    .orderBy(desc(days.month), desc(flown), asc(days.operatorId));
}

/** How many of each month's suggested flights each draft holds, the latest draft first. */
function draftedByMonth(call: IssuerCall) {
  const { billable, suggested } = termsOfSale(call, invoices.recipientOperatorId);
  const listed = sql`jsonb_to_recordset(${invoiceLines.flights}) as listed(id uuid)`;
  return call.db
    .select({
      id: invoices.id,
      operatorId: invoices.recipientOperatorId,
      month: monthFlown,
      count: count(),
    })
    .from(invoices)
    .innerJoin(invoiceLines, eq(invoiceLines.invoiceId, invoices.id))
    .crossJoin(listed)
    .innerJoin(flights, eq(flights.id, sql`listed.id`))
    .where(and(call.issuersOwn, eq(invoices.status, 'draft'), billable, suggested))
    .groupBy(invoices.id, monthFlown)
    .orderBy(desc(invoices.listedAt));
}

/** What each month's invoice to each operator, or to customers, would start with. */
export function unbilledByMonth(call: IssuerCall) {
  return withIssuersRights(call, async () => {
    const months = await suggestedByMonth(call);
    const drafts = await draftedByMonth(call);
    return months.map((due) => {
      // One customer's draft must not stand in the way of billing the month's other customers.
      const draft = drafts.find(
        ({ operatorId, month, count: held }) =>
          month === due.month &&
          operatorId === due.operatorId &&
          (operatorId !== null || held === due.count),
      );
      return { ...due, draftId: draft?.id ?? null };
    });
  });
}
