import { useLocalSearchParams } from 'expo-router';
import { NewReservationScreen } from '@/modules/reservations/NewReservationScreen';

export default function NewReservationRoute() {
  const { operatorId } = useLocalSearchParams<{ operatorId?: string }>();
  return <NewReservationScreen operatorId={operatorId} />;
}
