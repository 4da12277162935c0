import type { ColumnMeaning, ImportChoices } from '@tandem/core/api/imports';
import { KIND_LABELS } from '@tandem/core/flights';

export const MEANING_LABELS: Record<ColumnMeaning, string> = {
  date: 'Date',
  time: 'Start time',
  startUtc: 'Start time, in UTC',
  landingTime: 'Landing time',
  duration: 'Airtime, 25 or 1:05',
  hours: 'Airtime in hours',
  minutesSeconds: 'Airtime, min:sec',
  count: 'Number of flights',
  kind: 'Tandem or solo',
  site: 'Site',
  wing: 'Wing',
  harness: 'Harness',
  operator: 'Operator',
  passengerName: 'Passenger',
  passengerPhone: 'Phone',
  passengerSource: 'Passenger came from',
  price: 'Price, €',
  pilotFee: 'My fee, €',
  paymentMethod: 'Payment',
  conditions: 'Conditions',
  windKmh: 'Wind, km/h',
  windDirDeg: 'Wind from, degrees',
  tempC: 'Temperature, °C',
  weatherEstimated: 'Weather estimated',
  timezone: 'Timezone',
  id: 'Id in this app',
  notes: 'Into the notes',
  ignored: 'Leave out',
};

export const CHOICES: {
  [Name in keyof ImportChoices]: { label: string; answers: Record<ImportChoices[Name], string> };
} = {
  dateOrder: {
    label: 'Dates start with',
    answers: { dayFirst: 'The day', monthFirst: 'The month' },
  },
  kind: { label: 'Rows that do not say are', answers: KIND_LABELS },
  airtimeOf: {
    label: 'A row’s airtime is',
    answers: { each: 'For each flight', all: 'For all together' },
  },
  moneyOf: {
    label: 'A row’s money is',
    answers: { each: 'For each flight', all: 'For all together' },
  },
};

const MOST_NAMED = 12;

/** `Kobala, Stol and 31 more`. */
export function someOf(items: readonly (string | number)[]): string {
  const more = items.length - MOST_NAMED;
  return items.slice(0, MOST_NAMED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}
