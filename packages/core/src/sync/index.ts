export * from './changes';
export * from './engine';
export * from './logbook';
export type { Mirror } from './mirror';
export type { Clock, SyncPorts, SyncStorage } from './ports';
export { isCreation, isUnsentWork, type QueuedWrite, type Write } from './writes';
export * from './totals';
export * from './stored-format';
