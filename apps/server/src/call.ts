import type { Db } from './adapters/database/connection';
import type { StoredProfile } from './modules/profile/tables';

export interface Caller {
  id: string;
  signInId: string;
  profile: StoredProfile;
  /** Operators of which the caller is an active member, in any role. */
  memberOf: string[];
  adminOf: string[];
}

/** Who is calling, when, and their transaction. */
export interface Call {
  db: Db;
  caller: Caller;
  now: Date;
}

/** Runs one step of a longer request in a transaction of its own, under the caller's rights. */
export type Transact = <Result>(work: (call: Call) => Promise<Result>) => Promise<Result>;
