import type { Invoice } from '@tandem/core/api/invoices';
import { isoDate, monthOf } from '@tandem/core/dates';
import { daysFlown } from '@tandem/core/invoices';
import { useContacts } from '@/modules/contacts';
import { type IssuerId, issuerIdOf, useOverview } from '../issuer';
import { useInvoice } from '../use-invoice';
import { Waiting } from '../Waiting';
import { copyValues, draftValues, newValues } from './draft-values';
import { DraftForm } from './DraftForm';
import { findKnown, monthToBill, operatorChoice, SOMEONE_NEW } from './recipients';

interface NewProps {
  issuerId: IssuerId;
  operatorId?: string;
  /** `YYYY-MM`. An invoice to an operator starts with this month's flights. */
  month?: string;
}

export function NewInvoiceScreen({ issuerId, operatorId, month }: NewProps) {
  const overview = useOverview(issuerId);
  const contact = useContacts().find(({ id }) => id === operatorId);
  if (!overview.data) return <Waiting title="New invoice" query={overview} />;

  const asked = isoDate.safeParse(`${month}-01`).success ? month : undefined;
  const { recipient } = contact ? operatorChoice(contact, overview.data) : SOMEONE_NEW;
  return (
    <DraftForm
      // On a fresh phone the operator may arrive a moment after the screen.
      key={contact?.id}
      title="New invoice"
      issuerId={issuerId}
      overview={overview.data}
      values={newValues(recipient)}
      month={asked ?? monthToBill(overview.data, contact?.id ?? null)}
    />
  );
}

function Revision({ invoice }: { invoice: Invoice }) {
  const issuerId = issuerIdOf(invoice);
  const overview = useOverview(issuerId);
  const contact = useContacts().find(({ id }) => id === invoice.recipientOperatorId);
  const isCopy = invoice.status === 'void';
  const title = isCopy ? 'Corrected copy' : 'Edit draft';
  if (!overview.data) return <Waiting title={title} query={overview} />;
  const known = findKnown(overview.data, invoice);
  return (
    <DraftForm
      title={title}
      issuerId={issuerId}
      overview={overview.data}
      original={invoice}
      values={isCopy ? copyValues(invoice, contact, known) : draftValues(invoice)}
      month={monthOf(daysFlown(invoice.lines)?.from ?? overview.data.today)}
    />
  );
}

/** Edits a draft, or makes a corrected copy of a void invoice. */
export function ReviseInvoiceScreen({ id }: { id: string }) {
  const invoice = useInvoice(id);
  if (!invoice.data) return <Waiting title="Invoice" query={invoice} />;
  return <Revision invoice={invoice.data} />;
}
