import { useLocalSearchParams } from 'expo-router';
import { ReviseInvoiceScreen } from '@/modules/invoices/DraftScreens';

export default function ReviseInvoiceRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReviseInvoiceScreen id={id} />;
}
