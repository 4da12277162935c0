import type { Shift } from '../api/shifts';
import { formatDate } from '../dates';
import { countOf } from '../fields';
import { passengerCount } from './rules';

/** `09:00–13:00`. */
export function shiftHours({ startTime, endTime }: Pick<Shift, 'startTime' | 'endTime'>): string {
  return `${startTime}–${endTime}`;
}

/** `09:00–13:00 · Kobala`. */
export function shiftTitle(shift: Pick<Shift, 'startTime' | 'endTime' | 'siteName'>): string {
  return `${shiftHours(shift)} · ${shift.siteName}`;
}

/** `5 passengers · 10:00 (3), 12:00 (2)`, or nothing. */
export function bookingsLine(shift: Pick<Shift, 'reservations'>): string {
  const groups = shift.reservations.map(({ slot, groupSize }) => `${slot} (${groupSize})`);
  return groups.length > 0
    ? `${countOf(passengerCount(shift), 'passenger')} · ${groups.join(', ')}`
    : '';
}

export function claimantNames({ claims }: Pick<Shift, 'claims'>): string {
  return claims.map(({ name }) => name).join(', ');
}

const whereAndWhen = (shift: Shift) =>
  `at ${shift.siteName} on ${formatDate(shift.date, 'full')}, ${shiftHours(shift)}`;

export function cancellationMessage(shift: Shift) {
  return {
    title: 'Shift cancelled',
    body: `${shift.operatorName} cancelled your shift ${whereAndWhen(shift)}.`,
  };
}

export function changeMessage(before: Shift, after: Shift) {
  const news = [
    whereAndWhen(after) !== whereAndWhen(before) && `It is now ${whereAndWhen(after)}.`,
    after.places !== before.places && `It now has ${countOf(after.places, 'place')}.`,
    after.note !== before.note && (after.note ? `Note: ${after.note}` : 'Its note was removed.'),
  ];
  const lead = `${after.operatorName} changed your shift ${whereAndWhen(before)}.`;
  return { title: 'Shift changed', body: [lead, ...news.filter(Boolean)].join(' ') };
}

export function clashMessage(held: Shift): string {
  return `You already hold a place with ${held.operatorName} ${whereAndWhen(held)}.`;
}
