import { ApiError } from '@tandem/core/api/errors';
import type { Invoice, IssueOptions } from '@tandem/core/api/invoices';
import {
  draftProblems,
  dueDateOf,
  flightsOn,
  isBilledAlike,
  issuerProblems,
  nameFlight,
  servicePeriodOf,
  type BilledFlight,
} from '@tandem/core/invoices';
import { formatEuros } from '@tandem/core/money';
import { priceFlights } from './billing';
import { lockFlights, markFlights } from './flight-writes';
import { changeState } from './history';
import { assertMayWrite } from './issuers';
import { takeNumber } from './numbering';
import { completeInvoice, type OpenInvoice } from './queries';

function assertReady({ issuer, operatorId, today }: OpenInvoice, draft: Invoice): void {
  const ofIssuer = issuerProblems(issuer);
  const fields = { ...ofIssuer, ...draftProblems(draft, today) };
  if (Object.keys(fields).length === 0) return;

  const place = operatorId ? "the company's details" : 'Settings, under Invoice details';
  const where = Object.keys(ofIssuer).length > 0 ? [`Mend your own details in ${place}`] : [];
  const message = [...Object.values(fields), ...where].join('. ');
  throw new ApiError('invoiceIncomplete', { message, fields });
}

function refuseAny(found: BilledFlight[], code: 'flightBilled' | 'flightChanged', fault: string) {
  const [first] = found;
  if (!first) return;
  const explain = (flight: BilledFlight) =>
    `The flight of ${nameFlight(flight)} ${fault}. Edit the draft and review it again`;
  throw new ApiError(code, {
    message: explain(first),
    fields: Object.fromEntries(found.map((flight) => [`flights.${flight.id}`, explain(flight)])),
  });
}

async function billFlights(call: OpenInvoice, draft: Invoice): Promise<void> {
  const drafted = flightsOn(draft.lines);
  const ids = drafted.map(({ id }) => id);
  if (ids.length === 0) return;

  // Read after the lock and apart from it, so as to see the invoice of whoever held it before.
  await lockFlights(call, ids);
  const priced = await priceFlights(call, ids, draft.recipientOperatorId);
  const present = new Map(priced.map((flight) => [flight.id, flight]));

  const billed = drafted.filter(({ id }) => present.get(id)?.billable === false);
  refuseAny(billed, 'flightBilled', 'is already on an issued invoice');
  const changed = drafted.filter((flight) => {
    const logged = present.get(flight.id);
    return !logged || !isBilledAlike(flight, logged);
  });
  refuseAny(changed, 'flightChanged', 'was changed or deleted in the logbook');
  await markFlights(call, draft.lines, 'billed');
}

export async function issueInvoice(call: OpenInvoice, options: IssueOptions): Promise<Invoice> {
  const invoice = await completeInvoice(call, call.row);
  if (invoice.status === 'void') {
    throw new ApiError('invoiceState', { message: 'A void invoice cannot be issued again' });
  }
  if (invoice.status !== 'draft') return invoice;

  await assertMayWrite(call);
  assertReady(call, invoice);
  const { issuer, vatRate, pricesIncludeVat, netTotal, vatTotal, grossTotal } = invoice;
  if ((options.reviewedTotal ?? grossTotal) !== grossTotal) {
    const message = `The total is now ${formatEuros(grossTotal)}. Review the draft again`;
    throw new ApiError('conflict', { message });
  }
  await billFlights(call, invoice);

  const service = servicePeriodOf(invoice, call.today);
  return changeState(call, 'issued', {
    status: 'issued',
    ...(await takeNumber(call, options.firstNumber)),
    listedAt: call.now.toISOString(),
    issueDate: call.today,
    dueDate: dueDateOf(invoice, call.today),
    serviceFrom: service.from,
    serviceTo: service.to,
    issuer,
    vatRate,
    pricesIncludeVat,
    netTotal,
    vatTotal,
    grossTotal,
  });
}
