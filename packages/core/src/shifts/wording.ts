import type { Shift } from '../api/shifts';
import { formatDate } from '../dates';

/** `09:00–13:00`. */
export function shiftHours({ startTime, endTime }: Pick<Shift, 'startTime' | 'endTime'>): string {
  return `${startTime}–${endTime}`;
}

/** `09:00–13:00 · Kobala`. */
export function shiftTitle(shift: Pick<Shift, 'startTime' | 'endTime' | 'siteName'>): string {
  return `${shiftHours(shift)} · ${shift.siteName}`;
}

export function claimantNames({ claims }: Pick<Shift, 'claims'>): string {
  return claims.map(({ name }) => name).join(', ');
}

export function cancellationMessage(shift: Shift) {
  const when = `${formatDate(shift.date, 'weekday')}, ${shiftHours(shift)}`;
  return {
    title: 'Shift cancelled',
    body: `${shift.operatorName} cancelled your shift at ${shift.siteName} on ${when}.`,
  };
}
