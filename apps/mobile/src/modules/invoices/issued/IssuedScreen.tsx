import { formatDate } from '@tandem/core/dates';
import type { IssuedInvoice } from '@tandem/core/invoices';
import { router } from 'expo-router';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { useState } from 'react';
import { useToday } from '@/data/clock';
import { Button } from '@/theme/controls/Button';
import { ItemCard } from '@/theme/content/ItemCard';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';
import { History } from './History';
import { InvoiceAmounts, InvoiceFacts, InvoiceLines } from '../InvoiceParts';
import { issuerIdOf, listHref, useEntryGuard } from '../issuer';
import { PaymentCard } from './PaymentCard';
import { type PageKind, sharePage } from '../printing';
import { PaidSheet, undoPayment, VoidSheet } from './SettleSheets';
import { type Query, QueryState } from '../Waiting';
import { standing } from '../wording';

export function IssuedScreen({ invoice, query }: { invoice: IssuedInvoice; query: Query }) {
  const today = useToday();
  const [sheet, setSheet] = useState<'paid' | 'void' | null>(null);
  const { id, status, voidedOn } = invoice;
  const issuerId = issuerIdOf(invoice);
  const asEntry = useEntryGuard(issuerId);
  const close = () => setSheet(null);

  const entry = (label: string, action: () => unknown) => (
    <Button variant="secondary" label={label} onPress={asEntry(action)} />
  );
  const preview = (kind: PageKind) => (
    <ItemCard
      icon={FilePdfIcon}
      title={`Preview the ${kind}`}
      detail="A4, in Slovene and English"
      onPress={() => router.push(`/invoices/${id}/pdf?kind=${kind}`)}
    />
  );
  const actions = voidedOn ? (
    <>
      {entry('Corrected copy', () => router.push(`/invoices/${id}/edit`))}
      <Button label="Share cancellation" onPress={() => sharePage(invoice, 'cancellation')} />
    </>
  ) : (
    <>
      {entry('Void', () => setSheet('void'))}
      {status === 'paid'
        ? entry('Mark unpaid', () => undoPayment(invoice))
        : entry('Mark paid', () => setSheet('paid'))}
      <Button label="Share PDF" onPress={() => sharePage(invoice, 'invoice')} />
    </>
  );

  return (
    <Screen
      title={invoice.number}
      aside={invoice.recipientName}
      back={listHref(issuerId)}
      actions={actions}
    >
      <QueryState query={query} />
      {voidedOn && (
        <Notice title={`Voided on ${formatDate(voidedOn)}`} message={invoice.voidReason ?? ''} />
      )}
      <InvoiceAmounts invoice={invoice} label={standing(invoice, today)} />
      <PaymentCard invoice={invoice} />
      {voidedOn && preview('cancellation')}
      {preview('invoice')}
      <InvoiceLines invoice={invoice} />
      <InvoiceFacts invoice={invoice} issueDate={invoice.issueDate} />
      <History invoice={invoice} />
      {sheet === 'paid' && <PaidSheet invoice={invoice} onClose={close} />}
      {sheet === 'void' && <VoidSheet invoice={invoice} onClose={close} />}
    </Screen>
  );
}
