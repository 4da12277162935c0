import { countOf } from '@tandem/core/fields';
import { syncNow, usePendingCount } from '@/modules/sync';
import { Notice } from '@/theme/feedback/Notice';

/** Only flights that the server has can be billed, so say when some are still on the phone. */
export function PendingFlights() {
  const pending = usePendingCount();
  if (pending === 0) return null;
  return (
    <Notice
      tone="warning"
      message={`Your logbook has ${countOf(pending, 'change')} waiting to sync, which this invoice does not show yet.`}
      action={{ label: 'Sync now', onPress: syncNow }}
    />
  );
}
