export {
  currentLogbook,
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
