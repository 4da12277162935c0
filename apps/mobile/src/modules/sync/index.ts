export { ArchiveButton, archivedLast, archivePill, optionsInUse } from './archive';
export { OutboxNotice } from './OutboxNotice';
export { useSignOutDelivery } from './sign-outs';
export {
  currentLogbook,
  discardEdits,
  mendRefused,
  pendingFlights,
  queueWrite,
  refreshLogbook,
  syncNow,
  useLogbook,
  usePendingCount,
  useSyncState,
} from './store';
export { unsentPill } from './unsent-pill';
export { useLogbookQuery } from './use-logbook-query';
export { useLogbookSync } from './use-logbook-sync';
export { useQueuedForm } from './use-queued-form';
