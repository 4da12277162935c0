import { useLocalSearchParams } from 'expo-router';
import { ReservationsScreen } from '@/modules/reservations/ReservationsScreen';

export default function ReservationsRoute() {
  const { operatorId } = useLocalSearchParams<{ operatorId?: string }>();
  return <ReservationsScreen operatorId={operatorId} />;
}
