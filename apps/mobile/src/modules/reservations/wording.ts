import type { Reservation } from '@tandem/core/api/reservations';
import type { PillProps } from '@/theme/Pill';

/** Warm while there is something to do about it. */
export const STATUS_PILLS: Record<Reservation['status'], PillProps> = {
  new: { label: 'New', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'accent' },
  assigned: { label: 'Assigned', tone: 'good' },
  cancelled: { label: 'Cancelled' },
};
