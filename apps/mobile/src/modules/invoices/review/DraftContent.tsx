import { type FeeAnswer, type Invoice, invoicesApi } from '@tandem/core/api/invoices';
import { draftWarnings, flightsOn, lacksFee } from '@tandem/core/invoices';
import { useState } from 'react';
import { send } from '@/data/api';
import { withPlan } from '@/data/plan';
import { Notice } from '@/theme/feedback/Notice';
import { FeeSheet } from '../FeeSheet';
import { InvoiceAmounts } from '../InvoiceParts';
import { LineCard } from '../LineCard';
import { showInvoice } from '../use-invoice';

/** A draft's warnings, total and lines. A fee can be given or changed on them. */
export function DraftContent({ draft }: { draft: Invoice }) {
  const { id, lines, recipientName, recipientOperatorId } = draft;
  const [fee, setFee] = useState<{ count: number; lineId?: string } | null>(null);
  const askFee = (count: number, lineId?: string) => withPlan(() => setFee({ count, lineId }))();
  const giveMissingFee = {
    label: 'Set my fee',
    onPress: () => askFee(flightsOn(lines).filter(lacksFee).length),
  };

  async function saveFee(answer: FeeAnswer) {
    const body = { ...answer, lineId: fee?.lineId };
    showInvoice(await send(invoicesApi.setFee, { params: { id }, body }));
    setFee(null);
  }

  return (
    <>
      {draftWarnings(draft).map(({ topic, ...wording }) => (
        <Notice
          key={topic}
          tone="warning"
          {...wording}
          action={topic === 'noFee' ? giveMissingFee : undefined}
        />
      ))}
      <InvoiceAmounts invoice={draft} label="Total to bill" />
      {lines.map((line) => (
        <LineCard
          key={line.id}
          line={line}
          onFee={recipientOperatorId ? (flightIds) => askFee(flightIds.length, line.id) : undefined}
        />
      ))}
      {fee && recipientOperatorId && (
        <FeeSheet
          {...{ recipientName, recipientOperatorId }}
          count={fee.count}
          onAnswer={saveFee}
          onClose={() => setFee(null)}
        />
      )}
    </>
  );
}
