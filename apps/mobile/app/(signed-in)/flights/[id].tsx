import { useLocalSearchParams } from 'expo-router';
import { EditFlightScreen } from '@/modules/flights/form/EditFlightScreen';

export default function FlightRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditFlightScreen key={id} id={id} />;
}
