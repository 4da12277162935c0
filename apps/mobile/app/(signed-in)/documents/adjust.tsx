import { useLocalSearchParams } from 'expo-router';
import { AdjustScreen } from '@/modules/documents/camera/AdjustScreen';
import { sideFrom } from '@/modules/documents/navigation';
import { WithDraft } from '@/modules/documents/drafts/WithDraft';

export default function AdjustRoute() {
  const params = useLocalSearchParams<{ draft: string; side?: string }>();
  return (
    <WithDraft id={params.draft}>
      {(draft) => <AdjustScreen draft={draft} side={sideFrom(params.side)} />}
    </WithDraft>
  );
}
