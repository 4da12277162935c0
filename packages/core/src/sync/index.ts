export * from './engine';
export { isCreation, isEdit } from './kinds';
export * from './logbook';
export { TOPICS, type Topic } from './mirror';
export type { Clock, SyncPorts } from './ports';
export { retryingJob } from './retrying-job';
export * from './stored-format';
export * from './totals';
export {
  isDocumentSave,
  isUnsentWork,
  type QueuedWrite,
  type Write,
  type WriteKind,
} from './writes';
