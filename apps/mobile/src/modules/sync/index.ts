export { ArchiveButton, archivedLast, archivePill, optionsInUse } from './archive';
export { askAndDiscard } from './discard';
export { OutboxNotice } from './OutboxNotice';
export { sendSignOuts } from './sign-outs';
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
export { unsentPill } from './unsent-pill';
export { useLogbookQuery, useLogbookSync } from './use-logbook-sync';
export { useQueuedForm } from './use-queued-form';
