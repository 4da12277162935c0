import type { Invoice } from '@tandem/core/api/invoices';
import { isoDate, monthOf } from '@tandem/core/dates';
import { daysFlown, flightsOn } from '@tandem/core/invoices';
import { useContacts } from '@/modules/contacts';
import { newValues, revisedValues } from './draft-values';
import { DraftForm } from './DraftForm';
import { type IssuerId, issuerIdOf, useOverview } from '../issuer';
import { monthToBill, operatorChoice, SOMEONE_NEW } from './recipients';
import { NO_FLIGHTS } from './use-chosen-flights';
import { useInvoice } from '../use-invoice';
import { Waiting } from '../Waiting';

interface NewProps {
  issuerId: IssuerId;
  operatorId?: string;
  /** `YYYY-MM`. The invoice starts with this month's suggested flights. */
  month?: string;
}

export function NewInvoiceScreen({ issuerId, operatorId, month: askedMonth }: NewProps) {
  const overview = useOverview(issuerId);
  const contact = useContacts().find(({ id }) => id === operatorId);
  if (!overview.data) return <Waiting title="New invoice" query={overview} />;

  const month = isoDate.safeParse(`${askedMonth}-01`).success ? askedMonth : undefined;
  const { recipient } = contact ? operatorChoice(contact, overview.data) : SOMEONE_NEW;
  return (
    <DraftForm
      // On a fresh phone the operator may arrive a moment after the screen.
      key={contact?.id}
      title="New invoice"
      issuerId={issuerId}
      overview={overview.data}
      values={newValues(recipient, overview.data)}
      month={month ?? monthToBill(overview.data, null)}
      flights={month ? { month } : NO_FLIGHTS}
    />
  );
}

function Revision({ invoice }: { invoice: Invoice }) {
  const issuerId = issuerIdOf(invoice);
  const overview = useOverview(issuerId);
  const isCopy = invoice.status === 'void';
  const title = isCopy ? 'Corrected copy' : 'Edit draft';
  if (!overview.data) return <Waiting title={title} query={overview} />;
  return (
    <DraftForm
      title={title}
      issuerId={issuerId}
      overview={overview.data}
      draftId={isCopy ? undefined : invoice.id}
      values={revisedValues(invoice)}
      month={monthOf(daysFlown(invoice.lines)?.from ?? overview.data.today)}
      flights={{ invoiceId: invoice.id }}
      flightsBefore={flightsOn(invoice.lines).length}
    />
  );
}

/** Edits a draft, or makes a corrected copy of a void invoice. */
export function ReviseInvoiceScreen({ id }: { id: string }) {
  const invoice = useInvoice(id);
  if (!invoice.data) return <Waiting title="Invoice" query={invoice} />;
  return <Revision invoice={invoice.data} />;
}
