import { useLocalSearchParams } from 'expo-router';
import { InvoiceScreen } from '@/modules/invoices/InvoiceScreen';

export default function InvoiceRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <InvoiceScreen id={id} />;
}
