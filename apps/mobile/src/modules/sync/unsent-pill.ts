import type { Unsent } from '@tandem/core/sync';
import type { PillProps } from '@/theme/content/Pill';

export const PENDING: PillProps = { label: 'Pending', tone: 'warning' };

/** The badge of anything that has a write waiting. */
export function unsentPill(unsent: Unsent | undefined): PillProps | null {
  if (!unsent) return null;
  return unsent.refused ? { label: 'Refused', tone: 'danger' } : PENDING;
}
