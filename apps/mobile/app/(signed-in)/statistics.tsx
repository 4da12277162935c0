import { useLocalSearchParams } from 'expo-router';
import { StatisticsScreen } from '@/modules/statistics/StatisticsScreen';

export default function StatisticsRoute() {
  const { operatorId } = useLocalSearchParams<{ operatorId?: string }>();
  return <StatisticsScreen operatorId={operatorId} />;
}
