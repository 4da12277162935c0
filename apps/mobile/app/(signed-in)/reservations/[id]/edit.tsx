import { useLocalSearchParams } from 'expo-router';
import { EditReservationScreen } from '@/modules/reservations/EditReservationScreen';

export default function EditReservationRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditReservationScreen id={id} />;
}
