import { useLocalSearchParams } from 'expo-router';
import { ItemScreen } from '@/modules/equipment/ItemScreen';

export default function ItemRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ItemScreen id={id} />;
}
