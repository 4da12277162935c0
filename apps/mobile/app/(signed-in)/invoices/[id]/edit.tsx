import { useLocalSearchParams } from 'expo-router';
import { ReviseInvoiceScreen } from '@/modules/invoices/draft/DraftScreens';

export default function ReviseInvoiceRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReviseInvoiceScreen id={id} />;
}
