import { formatDate, wallClock } from '@tandem/core/dates';
import { enteredFlight, prefilledFlight, startOf } from '@tandem/core/flights';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { currentProfile } from '@/data/account';
import { now, useToday } from '@/data/clock';
import { withPlan } from '@/data/plan';
import { useSites } from '@/modules/sites';
import { currentLogbook, queueWrite } from '@/modules/sync';
import { Button } from '@/theme/Button';
import { useLeaveGuard } from '@/theme/fields/use-leave-guard';
import { Spinner } from '@/theme/Loaded';
import { goBack } from '@/theme/navigation';
import { Screen } from '@/theme/Screen';
import { showToast } from '@/theme/toast';
import { FlightFields } from './FlightFields';
import { RestoredNotice } from './RestoredNotice';
import { timezoneOfSite } from './timezone';
import { type Draft, useDraft, useKeptDraft } from './use-draft';
import { type FlightForm, type FlightValues, useFlightForm } from './use-flight-form';

const TITLE = 'Log flight';

export function LogFlightScreen() {
  const draft = useDraft<FlightValues>('flight');
  if (draft) return <NewFlightForm key={draft.flightId} draft={draft} />;
  return (
    <Screen title={TITLE}>
      <Spinner />
    </Screen>
  );
}

function nextFlight(): FlightValues {
  const shownAt = now().toISOString();
  const prefilled = prefilledFlight(currentLogbook(), currentProfile(), shownAt);
  return { ...prefilled, shownAt, estimating: true, typedWeather: [] };
}

/** Unless the pilot has set them, the date and time stay "now" at a site on other clocks. */
function useClockOfSite({ getValues, setValue }: FlightForm, timezone: string) {
  const shownIn = useRef(timezone);
  useEffect(() => {
    const before = shownIn.current;
    shownIn.current = timezone;
    const { date, time, shownAt } = getValues();
    if (before === timezone || startOf({ date, time }, before, shownAt) !== shownAt) return;
    const clock = wallClock(shownAt, timezone);
    setValue('date', clock.date);
    setValue('time', clock.time);
  }, [timezone, getValues, setValue]);
}

function NewFlightForm({ draft }: { draft: Draft<FlightValues> }) {
  const [defaultValues] = useState(() => draft.restored ?? nextFlight());
  const form = useFlightForm(defaultValues, (parsed, { shownAt }) =>
    saveOnce(async () => {
      const entry = { ...enteredFlight(parsed, timezone, shownAt), id: draft.flightId };
      await queueWrite({ kind: 'logFlights', entries: [entry] });
      showToast(parsed.date === today ? 'Flight saved' : `Saved to ${formatDate(parsed.date)}`);
      goBack();
    }),
  );
  const saveOnce = useKeptDraft(form, draft);
  const [siteId, date, time] = useWatch({
    control: form.control,
    name: ['siteId', 'date', 'time'],
  });
  const timezone = timezoneOfSite(useSites(), siteId);
  const today = useToday(timezone);
  useClockOfSite(form, timezone);
  useLeaveGuard(form);

  return (
    <Screen
      title={TITLE}
      aside={date && time && `${date === today ? 'Today' : formatDate(date, 'weekday')}, ${time}`}
      problem={form.problem}
      actions={<Button label="Save flight" onPress={withPlan(form.submit)} />}
    >
      {draft.restored && <RestoredNotice onStartAfresh={draft.startAfresh} />}
      <FlightFields form={form} timezone={timezone} />
    </Screen>
  );
}
