import type { CallInput } from '@tandem/core/api/client';
import type { Endpoint } from '@tandem/core/api/endpoint';
import type { Scene } from './scene';

/** `readOnly` is whoever would have the right, once every plan has ended. */
export const CALLERS = [
  'signedOut',
  'stranger',
  'invited',
  'removed',
  'pilot',
  'admin',
  'readOnly',
] as const;
type CallerKind = (typeof CALLERS)[number];

/** A refusal's status, a success, or a success that must change nothing. */
type Outcome = 400 | 401 | 402 | 403 | 404 | 409 | 'allowed' | 'ignored';

export interface Rights extends Record<CallerKind, Outcome> {
  /** Who plays `readOnly`. */
  holder: 'invited' | 'pilot' | 'admin';
  /** What the holder is once the call has succeeded, where it changes that. */
  becomes?: 'admin';
}

/** One caller has the right, and every other account meets `others`. */
function only(holder: Rights['holder'], others: Outcome = 404): Rights {
  const rest = { stranger: others, invited: others, removed: others, pilot: others, admin: others };
  return { ...rest, signedOut: 401, [holder]: 'allowed', readOnly: 'allowed', holder };
}

export const anyAccount = only('pilot', 'allowed');
export const anyone: Rights = { ...anyAccount, signedOut: 'allowed' };
export const invitee = only('invited');
/** For what is the pilot's own, and hidden even from their admin. */
export const owner = only('pilot');
/** A delete that can be repeated cannot tell another's row from one that has gone. */
export const ownerQuietly = only('pilot', 'ignored');
export const members: Rights = { ...only('pilot'), admin: 'allowed' };
export const admins: Rights = { ...only('admin'), pilot: 403 };
/** For what a pilot cannot even see. */
export const adminsUnseen = only('admin');

export const withPlan = (rights: Rights): Rights => ({ ...rights, readOnly: 402 });

export interface Rule {
  name: string;
  endpoint: Endpoint;
  rights: Rights;
  input: (scene: Scene) => object;
}

/** `variant` tells apart the rules of one route. */
export function rule<E extends Endpoint>(
  endpoint: E,
  rights: Rights,
  input?: (scene: Scene) => CallInput<E, Uint8Array>,
  variant?: string,
): Rule {
  const name = [endpoint.method, endpoint.path, ...(variant ? [`(${variant})`] : [])].join(' ');
  return { name, endpoint, rights, input: input ?? (() => ({})) };
}
