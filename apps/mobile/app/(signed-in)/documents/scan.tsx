import { useLocalSearchParams } from 'expo-router';
import { sideFrom } from '@/modules/documents/navigation';
import { ScanScreen } from '@/modules/documents/camera/ScanScreen';

export default function ScanRoute() {
  const params = useLocalSearchParams<{ draft?: string; side?: string; renews?: string }>();
  return (
    <ScanScreen draftId={params.draft} side={sideFrom(params.side)} renewsId={params.renews} />
  );
}
