import { useLocalSearchParams } from 'expo-router';
import { RosterScreen } from '@/modules/shifts/RosterScreen';

export default function RosterRoute() {
  const { operatorId } = useLocalSearchParams<{ operatorId?: string }>();
  return <RosterScreen operatorId={operatorId} />;
}
