import { useLocalSearchParams } from 'expo-router';
import { sideFrom } from '@/modules/documents/navigation';
import { ShowScreen } from '@/modules/documents/ShowScreen';

export default function ShowRoute() {
  const { id, side } = useLocalSearchParams<{ id: string; side?: string }>();
  return <ShowScreen id={id} firstSide={sideFrom(side)} />;
}
