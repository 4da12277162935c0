import type { Client } from '../api/client';
import type { Stored, Upgrade } from './stored-format';

/** One account's own corner of the device's storage. */
interface SyncStorage {
  names(prefix: string): Promise<string[]>;
  entry<Value>(name: string, upgrades?: readonly Upgrade[]): Stored<Value>;
}

/** A photo or a PDF, in whatever form the platform's client uploads. */
export type LocalFile = object;

/** The files that writes name. */
interface WaitingFiles {
  find(name: string): Promise<LocalFile | undefined>;
  /** Copies a file that the server now has, so that it shows with no signal. */
  keepAs(name: string, imageRef: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface Clock {
  now(): Date;
  /** Returns what cancels it. */
  after(milliseconds: number, work: () => void): () => void;
}

export interface SyncPorts {
  storage: SyncStorage;
  files: WaitingFiles;
  /** Calls the server as the account that owns `storage`, and as nobody else. */
  client: Client<LocalFile>;
  clock: Clock;
  newId(): string;
  /** Keeps other browser tabs from sending meanwhile, so that writes leave in order. */
  exclusively(work: () => Promise<void>): Promise<void>;
}
