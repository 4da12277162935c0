import type { Reservation } from '@tandem/core/api/reservations';
import type { PillProps } from '@/theme/Pill';

export const STATUS_PILLS: Record<Reservation['status'], PillProps> = {
  new: { label: 'New', tone: 'warning' },
  confirmed: { label: 'Confirmed' },
  assigned: { label: 'Assigned', tone: 'good' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};
