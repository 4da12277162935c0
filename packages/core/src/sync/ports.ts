import type { Client } from '../api/client';
import type { Clock } from '../retrying';
import type { Stored, Upgrade } from './stored';

/** A photo or a PDF, in whatever form the platform's client uploads. */
export type LocalFile = object;

export interface SyncPorts {
  pilotId: string;
  /** This outbox's own corner of the device's storage. */
  stored<Value>(key: string, upgrades?: Upgrade[]): Stored<Value>;
  /** The files that writes name. An outbox that takes no documents has none. */
  files?: {
    find(name: string): Promise<LocalFile | undefined>;
    /** Copies a file that the server now has, so that it shows with no signal. */
    keepAs(name: string, imageRef: string): Promise<void>;
    remove(name: string): Promise<void>;
  };
  /** Calls the server as this pilot, and as nobody else. */
  client: Client<LocalFile>;
  clock: Clock;
  newId(): string;
  /** Keeps other browser tabs from sending meanwhile, so that writes leave in order. */
  exclusively(work: () => Promise<void>): Promise<void>;
}
