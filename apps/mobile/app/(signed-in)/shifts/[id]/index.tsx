import { useLocalSearchParams } from 'expo-router';
import { ShiftScreen } from '@/modules/shifts/ShiftScreen';

export default function ShiftRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ShiftScreen id={id} />;
}
