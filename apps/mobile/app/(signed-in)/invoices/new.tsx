import { useLocalSearchParams } from 'expo-router';
import { NewInvoiceScreen } from '@/modules/invoices/draft/DraftScreens';

type Params = Partial<Record<'issuerId' | 'operatorId' | 'month', string>>;

export default function NewInvoiceRoute() {
  const { issuerId, operatorId, month } = useLocalSearchParams<Params>();
  return <NewInvoiceScreen issuerId={issuerId} operatorId={operatorId} month={month} />;
}
