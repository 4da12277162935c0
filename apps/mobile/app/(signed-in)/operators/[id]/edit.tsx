import { useLocalSearchParams } from 'expo-router';
import { EditOperatorScreen } from '@/modules/operators/EditOperatorScreen';

export default function EditOperatorRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditOperatorScreen id={id} />;
}
