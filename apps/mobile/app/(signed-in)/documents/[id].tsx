import { useLocalSearchParams } from 'expo-router';
import { DocumentScreen } from '@/modules/documents/saved/DocumentScreen';

export default function DocumentRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DocumentScreen id={id} />;
}
