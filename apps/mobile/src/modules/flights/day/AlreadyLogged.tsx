import { isoDate } from '@tandem/core/dates';
import { countOf } from '@tandem/core/fields';
import { startTimeOf } from '@tandem/core/flights';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { now } from '@/data/clock';
import { Notice } from '@/theme/feedback/Notice';
import { useFilteredFlights } from '../logbook/use-filtered-log';
import type { DayForm } from './use-day-form';

/** Keeps flights that were logged on landing from being logged again in the evening. */
export function AlreadyLogged({ control }: Pick<DayForm, 'control'>) {
  const date = isoDate.safeParse(useWatch({ control, name: 'date' })).data;
  return date ? <OnDay date={date} /> : null;
}

function OnDay({ date }: { date: string }) {
  const day = useFilteredFlights(useMemo(() => ({ from: date, to: date }), [date]));
  // Or the form's own flights would show here while it leaves.
  const [askedAt] = useState(() => now().toISOString());
  const flights = day.flights.filter(
    ({ id, createdAt }) => !day.unsent.has(id) || createdAt <= askedAt,
  );

  if (day.olderFailure && day.hasMore) {
    return (
      <Notice tone="warning" message="Flights already logged on this day could not be checked." />
    );
  }
  if (flights.length === 0) return null;
  const times = flights.flatMap((flight) => startTimeOf(flight) ?? []).reverse();
  return (
    <Notice
      title={`${countOf(flights.length, 'flight')} already logged on this day`}
      message={`${times.length > 0 ? `At ${times.join(', ')}. ` : ''}What you save here is added.`}
    />
  );
}
