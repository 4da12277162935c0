import type { Client } from '../api/client';

/** Raise it when the shape of a queued write or of the mirror changes, and migrate the queue. */
export const STORAGE_VERSION = 1;

/** One account's own corner of the phone's storage. */
export interface SyncStorage {
  names(prefix: string): Promise<string[]>;
  read<Value>(name: string, version: number): Promise<Value | undefined>;
  /** Rejects when the phone is full. */
  write(name: string, version: number, value: unknown): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface Clock {
  now(): Date;
  /** Returns what cancels it. */
  after(milliseconds: number, work: () => void): () => void;
}

export interface SyncPorts {
  storage: SyncStorage;
  /** Calls the server as the account that owns `storage`, and as nobody else. */
  client: Client;
  clock: Clock;
  newId(): string;
  /** Keeps other browser tabs from sending meanwhile, so that writes leave in order. */
  exclusively(work: () => Promise<void>): Promise<void>;
}
