import { useLocalSearchParams } from 'expo-router';
import { NewItemScreen } from '@/modules/equipment/NewItemScreen';

export default function NewItemRoute() {
  const { operatorId } = useLocalSearchParams<{ operatorId?: string }>();
  return <NewItemScreen operatorId={operatorId} />;
}
