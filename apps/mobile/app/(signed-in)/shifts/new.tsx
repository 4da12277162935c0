import { useLocalSearchParams } from 'expo-router';
import { NewShiftScreen } from '@/modules/shifts/NewShiftScreen';

export default function NewShiftRoute() {
  const { operatorId, date } = useLocalSearchParams<{ operatorId?: string; date?: string }>();
  return <NewShiftScreen operatorId={operatorId} date={date} />;
}
