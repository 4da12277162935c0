import { documentsOf, type IssuedInvoice } from '@tandem/core/invoices';
import { router } from 'expo-router';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { FileCodeIcon } from 'phosphor-react-native/src/icons/FileCode';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { Fragment } from 'react';
import { copyText } from '@/adapters/system/clipboard';
import { ItemCard } from '@/theme/content/ItemCard';
import { showToast } from '@/theme/feedback/toast';
import { shareEslog } from '../sharing';

/** A share sheet cannot be given a recipient. */
export function RecipientEmail({ email }: { email: string }) {
  async function copy() {
    await copyText(email);
    showToast('Address copied');
  }
  return (
    <ItemCard icon={EnvelopeSimpleIcon} title="Copy their e-mail" detail={email} onPress={copy} />
  );
}

/** The invoice, and before it its cancellation, on paper and as an e-invoice. */
export function DocumentFiles({ invoice }: { invoice: IssuedInvoice }) {
  return documentsOf(invoice)
    .reverse()
    .map((document) => (
      <Fragment key={document.kind}>
        <ItemCard
          icon={FilePdfIcon}
          title={`Preview the ${document.kind}`}
          detail="A4, in Slovene and English"
          onPress={() => router.push(`/invoices/${invoice.id}/pdf?kind=${document.kind}`)}
        />
        <ItemCard
          icon={FileCodeIcon}
          title={`Share the ${document.kind} as e-SLOG`}
          detail="An e-invoice, to send through your bank or provider"
          onPress={() => shareEslog(document)}
        />
      </Fragment>
    ));
}
