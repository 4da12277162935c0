import type { Shift } from '@tandem/core/api/shifts';
import { formatDate, formatDay, localDate, wallClock } from '@tandem/core/dates';
import { enteredFlight, flightForm, gearOf, prefilledFlight, startOf } from '@tandem/core/flights';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { currentProfile } from '@/data/account';
import { now, useToday } from '@/data/clock';
import { withPlan } from '@/data/plan';
import { useLastBegunShift } from '@/modules/shifts';
import { useSites } from '@/modules/sites';
import { currentLogbook } from '@/modules/sync';
import { Button } from '@/theme/controls/Button';
import { useSchemaForm } from '@/theme/forms/use-schema-form';
import { useLeaveGuard } from '@/theme/forms/use-leave-guard';
import { Spinner } from '@/theme/feedback/Loaded';
import { goBack } from '@/theme/layout/navigation';
import { Screen } from '@/theme/layout/Screen';
import { showToast } from '@/theme/feedback/toast';
import { FlightFields } from './FlightFields';
import { RestoredNotice } from '../drafts/RestoredNotice';
import { assertNotAhead, timezoneOfSite } from '../timezone';
import { type DraftProps, useDraft, useKeptDraft } from '../drafts/use-draft';
import type { FlightForm, FlightValues } from './flight-form';

const TITLE = 'Log flight';

export function LogFlightScreen() {
  const { draft, onStartAfresh } = useDraft<FlightValues>('flight');
  if (draft)
    return <NewFlightForm key={draft.flightId} draft={draft} onStartAfresh={onStartAfresh} />;
  return (
    <Screen title={TITLE}>
      <Spinner />
    </Screen>
  );
}

function nextFlight(shift: Shift | null): FlightValues {
  const shownAt = now().toISOString();
  const prefilled = prefilledFlight(currentLogbook(), currentProfile(), shownAt, shift);
  return { ...prefilled, shownAt, estimating: true };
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

/** A solo flight is not flown on the tandem wing. */
function useGearOfKind({ setValue }: FlightForm) {
  return useCallback(
    (kind: string) => {
      const logbook = currentLogbook();
      const { wingId, harnessId } = gearOf(
        logbook,
        logbook.flights.find((flight) => flight.kind === kind),
      );
      setValue('wingId', wingId);
      setValue('harnessId', harnessId);
    },
    [setValue],
  );
}

function NewFlightForm({ draft, onStartAfresh }: DraftProps<FlightValues>) {
  const shift = useLastBegunShift();
  const [defaultValues] = useState(() => draft.restored ?? nextFlight(shift));
  const sites = useSites();
  const form = useSchemaForm({
    schema: flightForm,
    defaultValues,
    async onSubmit(parsed, { shownAt }) {
      const zone = timezoneOfSite(sites, parsed.siteId);
      assertNotAhead(parsed.date, zone);
      await draft.save([enteredFlight(parsed, zone, shownAt)]);
      const isToday = parsed.date === localDate(now(), zone);
      showToast(isToday ? 'Flight saved' : `Saved to ${formatDate(parsed.date)}`);
      goBack();
    },
  });
  const [siteId, date, time] = useWatch({
    control: form.control,
    name: ['siteId', 'date', 'time'],
  });
  const timezone = timezoneOfSite(sites, siteId);
  const today = useToday(timezone);
  useClockOfSite(form, timezone);
  useKeptDraft(form, draft);
  useLeaveGuard(form);
  const takeGearOf = useGearOfKind(form);

  return (
    <Screen
      title={TITLE}
      aside={
        date && time && `${date === today ? 'Today' : formatDay(date, today, 'weekday')}, ${time}`
      }
      problem={form.problem}
      actions={<Button label="Save flight" onPress={withPlan(form.submit)} />}
    >
      {draft.restored && <RestoredNotice onStartAfresh={onStartAfresh} />}
      <FlightFields
        control={form.control}
        getValues={form.getValues}
        setValue={form.setValue}
        timezone={timezone}
        onKindEdit={takeGearOf}
      />
    </Screen>
  );
}
