import { type Shift, shiftsApi } from '@tandem/core/api/shifts';
import { formatDate } from '@tandem/core/dates';
import { hasBegun, isOver } from '@tandem/core/shifts';
import { useClock, useToday } from '@/data/clock';
import { useApi } from '@/data/queries';
import { useOperators } from '@/modules/operators';
import type { Fact } from '@/theme/content/LeadBlock';

function useHeldShifts() {
  const enabled = useOperators().length > 0;
  const { data } = useApi(shiftsApi.next, {}, { persist: true, enabled });
  return (enabled && data) || { shift: null, previous: null };
}

/** The pilot's running or next shift. A saved answer is dropped once that shift is over. */
export function useNextShift(): Shift | null {
  const { shift } = useHeldShifts();
  const over = useClock((time) => shift !== null && isOver(shift, time));
  return over ? null : shift;
}

export function useHasBegun(shift: Shift | null): boolean {
  return useClock((time) => shift !== null && hasBegun(shift, time));
}

/** Running or over. With no signal, that may be the one that was saved as the next. */
export function useLastBegunShift(): Shift | null {
  const { shift, previous } = useHeldShifts();
  return useHasBegun(shift) ? shift : previous;
}

export function useNextShiftFact(): Fact | null {
  const shift = useNextShift();
  const today = useToday();
  const running = useHasBegun(shift);
  if (!shift) return null;
  const { date, startTime, endTime } = shift;
  if (running) return { label: 'On shift', value: `until ${endTime}` };
  const value = date === today ? startTime : `${formatDate(date, 'day')}, ${startTime}`;
  return { label: 'Next shift', value };
}
