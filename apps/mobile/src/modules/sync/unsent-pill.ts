import type { Unsent } from '@tandem/core/sync';
import type { PillProps } from '@/theme/content/Pill';

/** The badge of a flight, site or operator that has a write waiting. */
export function unsentPill(unsent: Unsent | undefined): PillProps | null {
  if (!unsent) return null;
  return unsent.refused
    ? { label: 'Refused', tone: 'danger' }
    : { label: 'Pending', tone: 'warning' };
}
