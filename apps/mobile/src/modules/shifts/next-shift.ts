import { type Shift, shiftsApi } from '@tandem/core/api/shifts';
import { formatDate } from '@tandem/core/dates';
import { isOver } from '@tandem/core/shifts';
import { useClock, useToday } from '@/data/clock';
import { useApi } from '@/data/queries';
import { useOperators } from '@/modules/operators';
import type { Fact } from '@/theme/LeadBlock';

/** The pilot's running or next shift. A saved answer is dropped once that shift is over. */
export function useNextShift(): Shift | null {
  const enabled = useOperators().length > 0;
  const shift = useApi(shiftsApi.next, {}, { persist: true, enabled }).data?.shift ?? null;
  const over = useClock((time) => shift !== null && isOver(shift, time));
  return enabled && !over ? shift : null;
}

export function useNextShiftFact(): Fact | null {
  const shift = useNextShift();
  const today = useToday();
  if (!shift) return null;
  const { date, startTime } = shift;
  const value = date === today ? startTime : `${formatDate(date, 'day')}, ${startTime}`;
  return { label: 'Next shift', value };
}
