import { countOf } from '@tandem/core/fields';
import { router } from 'expo-router';
import { useSyncState } from '@/modules/sync';
import { Notice } from '@/theme/feedback/Notice';

export function RefusedNotice() {
  const count = useSyncState(({ writes }) => writes.filter(({ refusal }) => refusal).length);
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`The server refused ${countOf(count, 'change')}`}
      message="Nothing is lost. It stays on this device until you mend or discard it."
      action={{ label: 'See why', onPress: () => router.push('/logbook/refused') }}
    />
  );
}
