import { type Shift, shiftsApi } from '@tandem/core/api/shifts';
import { formatDay } from '@tandem/core/dates';
import { hasBegun, isOver } from '@tandem/core/shifts';
import { useClock, useToday } from '@/data/clock';
import { useApi } from '@/data/queries';
import { useOperators } from '@/modules/operators';
import type { Fact } from '@/theme/content/LeadBlock';

/** Soonest first, from the last one that ended. A saved answer stays right as the day goes on. */
function useHeldShifts(): Shift[] {
  const operatorIds = useOperators().map(({ id }) => id);
  const { data } = useApi(shiftsApi.next, {}, { persist: true, enabled: operatorIds.length > 0 });
  return [data?.previous, data?.shift, ...(data?.later ?? [])].flatMap((shift) =>
    shift && operatorIds.includes(shift.operatorId) ? shift : [],
  );
}

/** The pilot's running or next shift. */
export function useNextShift(): Shift | null {
  const held = useHeldShifts();
  return held[useClock((time) => held.findIndex((shift) => !isOver(shift, time)))] ?? null;
}

export function useHasBegun(shift: Shift | null): boolean {
  return useClock((time) => shift !== null && hasBegun(shift, time));
}

/** The one that is running, or else the last that is over. */
export function useLastBegunShift(): Shift | null {
  const held = useHeldShifts();
  const next = useNextShift();
  const lastOver = useClock((time) => held.map((shift) => isOver(shift, time)).lastIndexOf(true));
  return useHasBegun(next) ? next : (held[lastOver] ?? null);
}

export function useNextShiftFact(): Fact | null {
  const shift = useNextShift();
  const today = useToday();
  const running = useHasBegun(shift);
  if (!shift) return null;
  const { date, startTime, endTime } = shift;
  if (running) return { label: 'On shift', value: `until ${endTime}` };
  const value = date === today ? startTime : `${formatDay(date, today)}, ${startTime}`;
  return { label: 'Next shift', value };
}
