export { NOT_LOADED, type SyncState } from './device-store';
export * from './engine';
export * from './logbook';
export { TOPICS, type Topic } from './mirror';
export type * from './ports';
export * from './stored';
export * from './writes';
