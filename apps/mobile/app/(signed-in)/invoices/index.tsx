import { useLocalSearchParams } from 'expo-router';
import { InvoicesScreen } from '@/modules/invoices/list/InvoicesScreen';

export default function InvoicesRoute() {
  const { issuerId } = useLocalSearchParams<{ issuerId?: string }>();
  return <InvoicesScreen issuerId={issuerId || undefined} />;
}
