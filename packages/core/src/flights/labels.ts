import type { Flight } from '../api/flights';

export const PAYMENT_LABELS: Record<Flight['paymentMethod'], string> = {
  cash: 'Cash',
  card: 'Card',
  transfer: 'Transfer',
  invoice: 'Invoice',
};

export const CONDITION_LABELS: Record<Flight['conditions'], string> = {
  smooth: 'Smooth',
  thermic: 'Thermic',
  turbulent: 'Turbulent',
};

export const SOURCE_LABELS: Record<Flight['passengerSource'], string> = {
  walkIn: 'Walk-in',
  online: 'Online',
  hotel: 'Hotel',
  agency: 'Agency',
  other: 'Other',
};
