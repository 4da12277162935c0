export { ArchiveButton, archivedLast, archivePill, optionsInUse } from './archive';
export {
  currentLogbook,
  currentSync,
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
