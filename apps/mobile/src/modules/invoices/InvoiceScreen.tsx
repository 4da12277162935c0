import { wasIssued } from '@tandem/core/invoices';
import { useState } from 'react';
import { DraftReview } from './review/DraftReview';
import { IssuedScreen } from './issued/IssuedScreen';
import { useInvoice } from './use-invoice';
import { Waiting } from './Waiting';

const RECHECK_MS = 3000;

export function InvoiceScreen({ id }: { id: string }) {
  // Which reading of the draft was the latest when Issue went unanswered.
  const [doubted, setDoubted] = useState<number>();
  const query = useInvoice(id, doubted === undefined ? undefined : RECHECK_MS);
  const { data: invoice, dataUpdatedAt } = query;
  if (doubted !== undefined && dataUpdatedAt !== doubted) setDoubted(undefined);
  if (!invoice) return <Waiting title="Invoice" query={query} />;
  return wasIssued(invoice) ? (
    <IssuedScreen invoice={invoice} query={query} />
  ) : (
    <DraftReview
      draft={invoice}
      query={query}
      isInDoubt={doubted !== undefined}
      onNoAnswer={() => setDoubted(dataUpdatedAt)}
    />
  );
}
