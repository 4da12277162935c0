export { unsentPill } from './pill';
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
export { useLogbookQuery } from './use-logbook-query';
export { useLogbookSync } from './use-logbook-sync';
