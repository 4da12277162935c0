import { invoicesApi } from '@tandem/core/api/invoices';
import { wasIssued } from '@tandem/core/invoices';
import { useApi } from '@/data/queries';
import { DraftReview } from './DraftReview';
import { IssuedScreen } from './IssuedScreen';
import { Waiting } from './Waiting';

export function InvoiceScreen({ id }: { id: string }) {
  const query = useApi(invoicesApi.get, { params: { id } }, { persist: true });
  const invoice = query.data;
  if (!invoice) return <Waiting title="Invoice" query={query} />;
  return wasIssued(invoice) ? (
    <IssuedScreen invoice={invoice} query={query} />
  ) : (
    <DraftReview draft={invoice} query={query} />
  );
}
