import { useLocalSearchParams } from 'expo-router';
import { CheckScreen } from '@/modules/documents/form/CheckScreen';
import { WithDraft } from '@/modules/documents/drafts/WithDraft';

export default function CheckRoute() {
  const params = useLocalSearchParams<{ draft: string }>();
  return <WithDraft id={params.draft}>{(draft) => <CheckScreen draft={draft} />}</WithDraft>;
}
