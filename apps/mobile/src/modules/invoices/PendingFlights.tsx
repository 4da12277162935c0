import { invoicesApi } from '@tandem/core/api/invoices';
import { countOf } from '@tandem/core/fields';
import { useEffect, useRef } from 'react';
import { refresh } from '@/data/api';
import { syncNow, usePendingCount } from '@/modules/sync';
import { Notice } from '@/theme/Notice';

/** Only flights that the server has can be billed, so say when some are still on the phone. */
export function PendingFlights() {
  const pending = usePendingCount();
  const pendingBefore = useRef(pending);

  useEffect(() => {
    if (pending < pendingBefore.current) void refresh(invoicesApi.unbilledFlights);
    pendingBefore.current = pending;
  }, [pending]);

  if (pending === 0) return null;
  return (
    <Notice
      tone="warning"
      message={`${countOf(pending, 'flight')} on this phone cannot be billed until synced.`}
      action={{ label: 'Sync now', onPress: syncNow }}
    />
  );
}
