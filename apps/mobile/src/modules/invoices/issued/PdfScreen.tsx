import type { PrintablePage } from '@tandem/core/invoice-pages';
import { type DocumentKind, type IssuedInvoice, wasIssued } from '@tandem/core/invoices';
import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { PdfView } from '@/adapters/files/PdfView';
import { Button } from '@/theme/controls/Button';
import { Loaded, Spinner } from '@/theme/feedback/Loaded';
import { Screen } from '@/theme/layout/Screen';
import { printablePage, sharePage } from '../sharing';
import { useInvoice } from '../use-invoice';
import { Waiting } from '../Waiting';

function Preview({ invoice, kind }: { invoice: IssuedInvoice; kind: DocumentKind }) {
  const [page, setPage] = useState<PrintablePage>();
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    if (!error) printablePage(invoice, kind).then(setPage, setError);
  }, [invoice, kind, error]);

  return (
    <Loaded query={{ data: error ? undefined : page, error, refetch: () => setError(undefined) }}>
      {(job) => (
        <View className="flex-1 overflow-hidden rounded-square border border-line">
          <PdfView job={job} placeholder={<Spinner />} onError={setError} />
        </View>
      )}
    </Loaded>
  );
}

export function PdfScreen({ id, kind }: { id: string; kind: DocumentKind }) {
  const query = useInvoice(id);
  const invoice = query.data;
  if (!invoice) return <Waiting title="Preview" query={query} />;
  if (!wasIssued(invoice) || (kind === 'cancellation' && invoice.status !== 'void')) {
    return <Redirect href={`/invoices/${id}`} />;
  }
  return (
    <Screen
      title="Preview"
      aside={invoice.number}
      back={`/invoices/${id}`}
      scroll={false}
      actions={<Button label="Share PDF" onPress={() => sharePage(invoice, kind)} />}
    >
      <Preview invoice={invoice} kind={kind} />
    </Screen>
  );
}
