import { useLocalSearchParams } from 'expo-router';
import { ShiftsScreen } from '@/modules/shifts/ShiftsScreen';

export default function ShiftsRoute() {
  const { operatorId } = useLocalSearchParams<{ operatorId?: string }>();
  return <ShiftsScreen operatorId={operatorId} />;
}
