import type { Role } from '../api/operators';

export const ROLE_LABELS: Record<Role, string> = { pilot: 'Pilot', admin: 'Admin' };

/** For the middle of a sentence. */
export const ROLE_PHRASES: Record<Role, string> = { pilot: 'a pilot', admin: 'an admin' };

/** Stands for everyone whose account is deleted, in what an operator keeps. */
export const FORMER_PILOT = 'Former pilot';

/** A pilot can join through the API before giving a name in Onboarding. */
export function shownName(name: string): string {
  return name || 'Unnamed pilot';
}
