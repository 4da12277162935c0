import { formatDate } from '@tandem/core/dates';
import type { IssuedInvoice } from '@tandem/core/invoices';
import { formatEuros } from '@tandem/core/money';
import { formatIban } from '@tandem/core/tax';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { useState } from 'react';
import { copyText } from '@/adapters/system/clipboard';
import { Button } from '@/theme/controls/Button';
import { Card } from '@/theme/content/Card';
import { Chips } from '@/theme/controls/Chips';
import { optionsOf } from '@/theme/fields/choice';
import { Text } from '@/theme/content/Text';
import { showToast } from '@/theme/feedback/toast';
import { CODE_LABELS, type CodeKind, PaymentCode } from './PaymentCode';

async function copyDetails(invoice: IssuedInvoice) {
  const { issuer, grossTotal, reference, paymentPurpose, dueDate } = invoice;
  const details = [
    `Pay to: ${issuer.name}`,
    `IBAN: ${formatIban(issuer.iban ?? '')}`,
    `Amount: ${formatEuros(grossTotal)}`,
    `Reference: ${reference}`,
    `Purpose: ${paymentPurpose}`,
    `Due: ${formatDate(dueDate)}`,
  ];
  await copyText(details.join('\n'));
  showToast('Payment details copied');
}

export function PaymentCard({ invoice }: { invoice: IssuedInvoice }) {
  const [kind, setKind] = useState<CodeKind>('upn');
  const payload = kind === 'upn' ? invoice.upnPayload : invoice.sepaPayload;
  if (!payload) return null;
  return (
    <Card bare className="items-center gap-2 pb-1 pt-4">
      <Chips
        label="Payment code"
        options={optionsOf(CODE_LABELS)}
        value={kind}
        onChange={setKind}
      />
      <PaymentCode kind={kind} payload={payload} />
      <Text variant="label" selectable>
        {invoice.reference}
      </Text>
      <Text variant="detail">
        {kind === 'upn' ? 'For Slovenian banking apps' : 'For banking apps from abroad'}
      </Text>
      <Button
        variant="quiet"
        icon={CopyIcon}
        label="Copy payment details"
        onPress={() => copyDetails(invoice)}
      />
    </Card>
  );
}
