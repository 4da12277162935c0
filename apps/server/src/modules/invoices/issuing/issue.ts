import { eq } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import type { Invoice, IssueOptions } from '@tandem/core/api/invoices';
import type { IsoDate } from '@tandem/core/dates';
import {
  draftProblems,
  dueDateOf,
  flightsOn,
  invoiceNumber,
  isBilledAlike,
  issuerProblems,
  nameFlight,
  paymentPurpose,
  paymentReference,
  servicePeriodOf,
  type BilledFlight,
} from '@tandem/core/invoices';
import { formatEuros } from '@tandem/core/money';
import { invoicePayloads, payeeProblems } from '@tandem/core/payment-payloads';
import { assertNotReplaced } from '../drafts/drafts';
import { priceFlights } from '../flights/pricing';
import { lockFlights, markFlights } from '../flights/writes';
import { changeState } from './history';
import { assertMayWrite } from '../issuers';
import { takeNumber } from './numbering';
import { completeInvoice, type OpenInvoice } from '../queries';
import { rememberRecipient } from '../recipients';
import { invoiceLines } from '../tables';

function assertReady({ issuer, operatorId, today }: OpenInvoice, draft: Invoice): void {
  const ofIssuer = { ...payeeProblems(issuer), ...issuerProblems(issuer) };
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
  refuseAny(billed, 'flightBilled', 'is already on an issued invoice, or billed elsewhere');
  const changed = drafted.filter((flight) => {
    const logged = present.get(flight.id);
    return !logged || !isBilledAlike(flight, logged);
  });
  refuseAny(changed, 'flightChanged', 'was changed or deleted in the logbook');
  await markFlights(call, draft.lines, 'billed');
}

function assertReviewed({ grossTotal, revision }: Invoice, options: IssueOptions): void {
  if ((options.reviewedTotal ?? grossTotal) !== grossTotal) {
    const message = `The total is now ${formatEuros(grossTotal)}. Review the draft again`;
    throw new ApiError('conflict', { message });
  }
  if ((options.reviewed ?? revision) !== revision) {
    const message = 'This draft has changed since you reviewed it. Review it again';
    throw new ApiError('conflict', { message });
  }
}

async function storeLineAmounts({ db }: OpenInvoice, { id, lines }: Invoice): Promise<void> {
  await db.delete(invoiceLines).where(eq(invoiceLines.invoiceId, id));
  await db.insert(invoiceLines).values(
    lines.map(({ netPrice, net, vat, gross, ...line }, position) => ({
      ...line,
      position,
      amounts: { netPrice, net, vat, gross },
    })),
  );
}

/** Everything that a draft works out on each read, so that no later code can change it. */
function asIssued(draft: Invoice, number: string, issueDate: IsoDate) {
  const { issuer, wording, vatTreatment, vatRate, pricesIncludeVat } = draft;
  const { netTotal, vatTotal, grossTotal } = draft;
  const service = servicePeriodOf(draft, issueDate);
  const payment = {
    dueDate: dueDateOf(draft, issueDate),
    reference: paymentReference(number),
    paymentPurpose: paymentPurpose(number),
  };
  return {
    ...{ issueDate, serviceFrom: service.from, serviceTo: service.to, issuer, wording },
    ...{ vatTreatment, vatRate, pricesIncludeVat, netTotal, vatTotal, grossTotal },
    ...payment,
    ...invoicePayloads({ ...draft, ...payment }),
  };
}

export async function issueInvoice(call: OpenInvoice, options: IssueOptions): Promise<Invoice> {
  const draft = await completeInvoice(call, call.row);
  if (draft.status === 'void') {
    throw new ApiError('invoiceState', { message: 'A void invoice cannot be issued again' });
  }
  if (draft.status !== 'draft') return draft;

  await assertMayWrite(call);
  assertReviewed(draft, options);
  assertReady(call, draft);
  await billFlights(call, draft);
  await storeLineAmounts(call, draft);

  // From here the issuer's invoices take turns, so the next two steps race no other.
  const { year, sequence } = await takeNumber(call, options.firstNumber);
  if (draft.replacesId) await assertNotReplaced(call, draft.replacesId);
  await rememberRecipient(call, draft);
  return changeState(call, 'issued', {
    status: 'issued',
    year,
    sequence,
    listedAt: call.now.toISOString(),
    ...asIssued(draft, invoiceNumber(year, sequence), call.today),
  });
}
