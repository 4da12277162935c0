import { useLocalSearchParams } from 'expo-router';
import { ReservationScreen } from '@/modules/reservations/ReservationScreen';

export default function ReservationRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReservationScreen id={id} />;
}
