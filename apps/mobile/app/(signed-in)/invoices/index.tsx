import { useLocalSearchParams } from 'expo-router';
import { InvoicesScreen } from '@/modules/invoices/InvoicesScreen';

export default function InvoicesRoute() {
  const { issuerId } = useLocalSearchParams<{ issuerId?: string }>();
  return <InvoicesScreen issuerId={issuerId || undefined} />;
}
