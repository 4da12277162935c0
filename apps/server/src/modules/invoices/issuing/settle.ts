import { ApiError, invalidField } from '@tandem/core/api/errors';
import type { Invoice } from '@tandem/core/api/invoices';
import { formatDate, type IsoDate } from '@tandem/core/dates';
import { flightsOn } from '@tandem/core/invoices';
import { lockFlights, markFlights } from '../flights/writes';
import { changeState } from './history';
import { takeCancellationSequence } from './numbering';
import { assertMayWrite } from '../issuers';
import { completeInvoice, type OpenInvoice } from '../queries';

async function assertInForce(call: OpenInvoice): Promise<void> {
  await assertMayWrite(call);
  const { status } = call.row;
  if (status === 'draft' || status === 'void') {
    const message = status === 'void' ? 'This invoice is void' : 'This invoice is still a draft';
    throw new ApiError('invoiceState', { message });
  }
}

/** Null undoes the payment. */
export async function setPayment(call: OpenInvoice, paidOn: IsoDate | null): Promise<Invoice> {
  await assertInForce(call);
  if (paidOn === call.row.paidOn) return completeInvoice(call, call.row);
  if (paidOn === null) return changeState(call, 'paymentUndone', { status: 'issued', paidOn });
  if (paidOn > call.today) throw invalidField('paidOn', 'That day is still to come');
  const { issueDate } = call.row;
  if (issueDate && paidOn < issueDate) {
    throw invalidField('paidOn', `That is before the invoice's date, ${formatDate(issueDate)}`);
  }
  return changeState(call, 'paid', { status: 'paid', paidOn });
}

export async function voidInvoice(call: OpenInvoice, reason: string): Promise<Invoice> {
  if (call.row.status === 'void') return completeInvoice(call, call.row);
  await assertInForce(call);
  // Flights before the number, as at issue, so that the two cannot deadlock.
  const { lines } = await completeInvoice(call, call.row);
  await lockFlights(
    call,
    flightsOn(lines).map(({ id }) => id),
  );
  await markFlights(call, lines, 'free');
  return changeState(call, 'voided', {
    status: 'void',
    voidedOn: call.today,
    voidReason: reason,
    cancellationSequence: await takeCancellationSequence(call),
  });
}
