import { wasIssued } from '@tandem/core/invoices';
import { DraftReview } from './review/DraftReview';
import { IssuedScreen } from './issued/IssuedScreen';
import { useInvoice } from './use-invoice';
import { Waiting } from './Waiting';

export function InvoiceScreen({ id }: { id: string }) {
  const query = useInvoice(id);
  const invoice = query.data;
  if (!invoice) return <Waiting title="Invoice" query={query} />;
  return wasIssued(invoice) ? (
    <IssuedScreen invoice={invoice} query={query} />
  ) : (
    <DraftReview draft={invoice} query={query} />
  );
}
