import { formatDate } from '@tandem/core/dates';
import { joined } from '@tandem/core/fields';
import { isPayable, type IssuedInvoice } from '@tandem/core/invoices';
import { router } from 'expo-router';
import { useState } from 'react';
import { useProfile } from '@/data/account';
import { useToday } from '@/data/clock';
import { Button } from '@/theme/controls/Button';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';
import { InvoiceAmounts, InvoiceFacts, InvoiceLines } from '../InvoiceParts';
import { issuerIdOf, listHref, useEntryGuard } from '../issuer';
import { sharePage } from '../sharing';
import { type Query, QueryState } from '../Waiting';
import { standing } from '../wording';
import { DocumentFiles, RecipientEmail } from './DocumentFiles';
import { History } from './History';
import { PaymentCard } from './PaymentCard';
import { PaidSheet, undoPayment, VoidSheet } from './SettleSheets';

type SheetName = 'paid' | 'void';

function IssuersActions({
  invoice,
  open,
}: {
  invoice: IssuedInvoice;
  open: (sheet: SheetName) => void;
}) {
  const { id, status, replacedBy } = invoice;
  const asEntry = useEntryGuard(issuerIdOf(invoice));
  const entry = (label: string, action: () => unknown) => (
    <Button variant="secondary" label={label} onPress={asEntry(action)} />
  );
  if (replacedBy) {
    return (
      <Button
        variant="secondary"
        label={replacedBy.number ? `Replaced by ${replacedBy.number}` : 'Corrected copy'}
        onPress={() => router.push(`/invoices/${replacedBy.id}`)}
      />
    );
  }
  if (status === 'void') return entry('Corrected copy', () => router.push(`/invoices/${id}/edit`));
  return (
    <>
      {entry('Void', () => open('void'))}
      {status === 'paid' && entry('Mark unpaid', () => undoPayment(invoice))}
      {isPayable(invoice) && entry('Mark paid', () => open('paid'))}
    </>
  );
}

/** For its issuer, and read-only for the admins of the operator that it was issued to. */
export function IssuedScreen({ invoice, query }: { invoice: IssuedInvoice; query: Query }) {
  const today = useToday();
  const { id: ownId } = useProfile();
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const { voidedOn, cancellationNumber, recipientEmail, recipientOperatorId } = invoice;
  const isReceived = invoice.issuerType === 'pilot' && invoice.issuerId !== ownId;
  const close = () => setSheet(null);

  return (
    <Screen
      title={invoice.number}
      aside={isReceived ? invoice.issuerName : invoice.recipientName}
      back={
        isReceived
          ? { pathname: '/invoices/received', params: { operatorId: recipientOperatorId } }
          : listHref(issuerIdOf(invoice))
      }
      actions={
        <>
          {!isReceived && <IssuersActions invoice={invoice} open={setSheet} />}
          <Button
            label={voidedOn ? 'Share cancellation' : 'Share PDF'}
            onPress={() => sharePage(invoice, voidedOn ? 'cancellation' : 'invoice')}
          />
        </>
      }
    >
      <QueryState query={query} />
      {voidedOn && (
        <Notice
          title={`Voided on ${formatDate(voidedOn)}`}
          message={joined(
            cancellationNumber && `Cancellation ${cancellationNumber}`,
            invoice.voidReason,
          )}
        />
      )}
      <InvoiceAmounts invoice={invoice} label={standing(invoice, today)} />
      <PaymentCard invoice={invoice} />
      {recipientEmail && !isReceived && <RecipientEmail email={recipientEmail} />}
      <DocumentFiles invoice={invoice} />
      <InvoiceLines invoice={invoice} />
      <InvoiceFacts invoice={invoice} issueDate={invoice.issueDate} />
      {!isReceived && <History invoice={invoice} />}
      {sheet === 'paid' && <PaidSheet invoice={invoice} onClose={close} />}
      {sheet === 'void' && <VoidSheet invoice={invoice} onClose={close} />}
    </Screen>
  );
}
