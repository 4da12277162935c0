import type { Shift } from '../api/shifts';
import { formatDate } from '../dates';

/** `09:00–13:00`. */
export function shiftHours({ startTime, endTime }: Pick<Shift, 'startTime' | 'endTime'>): string {
  return `${startTime}–${endTime}`;
}

export function cancellationMessage(shift: Shift) {
  const when = `${formatDate(shift.date, 'weekday')}, ${shiftHours(shift)}`;
  return {
    title: 'Shift cancelled',
    body: `${shift.operatorName} cancelled your shift at ${shift.siteName} on ${when}.`,
  };
}
