import { useLocalSearchParams } from 'expo-router';
import { OperatorScreen } from '@/modules/operators/OperatorScreen';

export default function OperatorRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OperatorScreen id={id} />;
}
