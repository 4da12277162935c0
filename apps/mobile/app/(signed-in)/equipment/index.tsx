import { useLocalSearchParams } from 'expo-router';
import { EquipmentScreen } from '@/modules/equipment/EquipmentScreen';

export default function EquipmentRoute() {
  const { operatorId } = useLocalSearchParams<{ operatorId?: string }>();
  return <EquipmentScreen operatorId={operatorId} />;
}
