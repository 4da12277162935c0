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

/** Stands for the name of a closed operator once nobody's logbook needs it. */
export const CLOSED_OPERATOR = 'Closed operator';

export function removalMessage(operatorName: string) {
  return {
    title: 'Membership ended',
    body: `${operatorName} has removed you. Your places on its coming shifts are gone, and your flights stay in your logbook.`,
  };
}

export function closingMessage(operatorName: string) {
  return {
    title: 'Operator closed',
    body: `${operatorName} has closed, and its coming shifts are cancelled. Your flights stay in your logbook.`,
  };
}
