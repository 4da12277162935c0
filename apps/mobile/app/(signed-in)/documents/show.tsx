import { useLocalSearchParams } from 'expo-router';
import { ShowScreen } from '@/modules/documents/saved/ShowScreen';

export default function ShowRoute() {
  const { id, page } = useLocalSearchParams<{ id: string; page?: string }>();
  return <ShowScreen id={id} firstPage={Number(page)} />;
}
