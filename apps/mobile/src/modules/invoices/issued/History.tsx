import type { Invoice, InvoiceEvent } from '@tandem/core/api/invoices';
import { formatDate, wallClock } from '@tandem/core/dates';
import { View } from 'react-native';
import { useProfile } from '@/data/account';
import { Card } from '@/theme/content/Card';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { Text } from '@/theme/content/Text';

const EVENT_LABELS: Partial<Record<InvoiceEvent['kind'], string>> = {
  issued: 'Issued',
  paid: 'Marked paid',
  paymentUndone: 'Marked unpaid',
  voided: 'Voided',
};

function HistoryEntry({ event, showsActor }: { event: InvoiceEvent; showsActor: boolean }) {
  const { date, time } = wallClock(event.at, useProfile().timezone);
  const paidOn = event.paidOn ? ` as of ${formatDate(event.paidOn, 'short')}` : '';
  const actor = showsActor ? ` · ${event.actorName ?? 'Former admin'}` : '';
  return (
    <View accessible>
      <Text>{(EVENT_LABELS[event.kind] ?? 'Changed') + paidOn}</Text>
      <Text variant="detail">{`${formatDate(date, 'short')}, ${time}${actor}`}</Text>
    </View>
  );
}

export function History({ invoice }: { invoice: Invoice }) {
  return (
    <>
      <SectionLabel>History</SectionLabel>
      <Card>
        {invoice.history.map((event, index) => (
          <HistoryEntry key={index} event={event} showsActor={invoice.issuerType === 'operator'} />
        ))}
      </Card>
    </>
  );
}
