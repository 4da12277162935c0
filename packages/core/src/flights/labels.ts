import type { Flight } from '../api/flights';

export const KIND_LABELS: Record<Flight['kind'], string> = { tandem: 'Tandem', solo: 'Solo' };

export const PAYMENT_LABELS: Record<NonNullable<Flight['paymentMethod']>, string> = {
  cash: 'Cash',
  card: 'Card',
  transfer: 'Transfer',
  invoice: 'Invoice',
};

export const CONDITION_LABELS: Record<NonNullable<Flight['conditions']>, string> = {
  smooth: 'Smooth',
  thermic: 'Thermic',
  turbulent: 'Turbulent',
};

export const SOURCE_LABELS: Record<NonNullable<Flight['passengerSource']>, string> = {
  walkIn: 'Walk-in',
  online: 'Online',
  hotel: 'Hotel',
  agency: 'Agency',
  other: 'Other',
};
