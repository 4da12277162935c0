import type { ListedInvoice } from '@tandem/core/api/invoices';
import { joined } from '@tandem/core/fields';
import { formatEuros } from '@tandem/core/money';
import { router } from 'expo-router';
import { useToday } from '@/data/clock';
import { ItemCard } from '@/theme/content/ItemCard';
import { standing, statusPill } from '../wording';

/** `party` is the other side: the recipient, or the issuer of one that was received. */
export function InvoiceCard({ invoice, party }: { invoice: ListedInvoice; party: string }) {
  const today = useToday();
  return (
    <ItemCard
      title={party}
      detail={joined(invoice.number, standing(invoice, today))}
      amount={formatEuros(invoice.grossTotal)}
      pill={statusPill(invoice, today)}
      onPress={() => router.push(`/invoices/${invoice.id}`)}
    />
  );
}
