import { useLocalSearchParams } from 'expo-router';
import { PdfScreen } from '@/modules/invoices/issued/PdfScreen';

export default function PdfRoute() {
  const { id, kind } = useLocalSearchParams<{ id: string; kind?: string }>();
  return <PdfScreen id={id} kind={kind === 'cancellation' ? kind : 'invoice'} />;
}
