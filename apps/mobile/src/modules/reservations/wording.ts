import type { Reservation } from '@tandem/core/api/reservations';
import type { PillProps } from '@/theme/content/Pill';

/** Red, amber, green as a booking gets ready to fly. */
const STATUS_PILLS: Partial<Record<Reservation['status'], PillProps>> = {
  new: { label: 'New', tone: 'accent' },
  confirmed: { label: 'Confirmed', tone: 'warning' },
  assigned: { label: 'Assigned', tone: 'good' },
  cancelled: { label: 'Cancelled' },
};

/** A newer server may know more of them. */
export const statusPill = (status: Reservation['status']) =>
  STATUS_PILLS[status] ?? { label: status };
