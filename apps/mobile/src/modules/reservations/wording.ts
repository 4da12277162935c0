import type { Reservation } from '@tandem/core/api/reservations';
import type { PillProps } from '@/theme/content/Pill';

/** Red, amber, green as a booking gets ready to fly. */
export const STATUS_PILLS: Record<Reservation['status'], PillProps> = {
  new: { label: 'New', tone: 'accent' },
  confirmed: { label: 'Confirmed', tone: 'warning' },
  assigned: { label: 'Assigned', tone: 'good' },
  cancelled: { label: 'Cancelled' },
};
