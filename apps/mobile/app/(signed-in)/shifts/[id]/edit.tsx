import { useLocalSearchParams } from 'expo-router';
import { EditShiftScreen } from '@/modules/shifts/EditShiftScreen';

export default function EditShiftRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditShiftScreen id={id} />;
}
