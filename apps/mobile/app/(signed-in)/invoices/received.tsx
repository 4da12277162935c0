import { useLocalSearchParams } from 'expo-router';
import { ReceivedScreen } from '@/modules/invoices/list/ReceivedScreen';

export default function ReceivedInvoicesRoute() {
  const { operatorId } = useLocalSearchParams<{ operatorId?: string }>();
  return <ReceivedScreen operatorId={operatorId} />;
}
