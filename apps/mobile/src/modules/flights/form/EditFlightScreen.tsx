import { isApiError } from '@tandem/core/api/errors';
import { type Flight, flightsApi } from '@tandem/core/api/flights';
import { formatDate } from '@tandem/core/dates';
import {
  editFormOf,
  enteredChanges,
  isBilled,
  lockedFields,
  needsOtherEstimate,
  startOf,
  typedFlight,
} from '@tandem/core/flights';
import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useProfile } from '@/data/account';
import { withPlan } from '@/data/plan';
import { useApi } from '@/data/queries';
import { queueWrite, useLogbook, useLogbookQuery, useSyncState } from '@/modules/sync';
import { Button } from '@/theme/controls/Button';
import { confirm } from '@/theme/feedback/confirm';
import { Loaded } from '@/theme/feedback/Loaded';
import { Notice } from '@/theme/feedback/Notice';
import { showToast } from '@/theme/feedback/toast';
import { useEditForm } from '@/theme/forms/use-edit-form';
import { useLeaveGuard } from '@/theme/forms/use-leave-guard';
import { goBack } from '@/theme/layout/navigation';
import { Screen } from '@/theme/layout/Screen';
import { tappedFlight } from '../open-form';
import { assertNotAhead, timezoneOfSite } from '../timezone';
import { BilledNotices } from './BilledNotices';
import type { FlightForm, FlightValues } from './flight-form';
import { FlightFields } from './FlightFields';

const TITLE = 'Flight';

export function EditFlightScreen({ id }: { id: string }) {
  const onPhone = useLogbookQuery().data?.flights.find((flight) => flight.id === id);
  const loaded = useSyncState((state) => state.loaded);
  const older = useApi(flightsApi.get, { params: { id } }, { enabled: loaded && !onPhone });

  // The form keeps its flight while it leaves after a delete.
  const [shown, setShown] = useState(tappedFlight(id, useProfile().id));
  const latest = onPhone ?? (older.isFetchedAfterMount && !older.error ? older.data : undefined);
  if (latest && latest !== shown) setShown(latest);

  const isGone = !onPhone && isApiError(older.error, 'notFound');
  const [wasSeen, setWasSeen] = useState(false);
  if (latest && !wasSeen) setWasSeen(true);
  if (shown && (wasSeen || !isGone)) return <EditFlightForm flight={shown} />;
  return (
    <Screen title={TITLE} back="/logbook">
      <Loaded query={{ ...older, data: undefined }}>{() => null}</Loaded>
    </Screen>
  );
}

/** An estimate for the old place and time must not stay in view as the new one's. */
function useNewEstimateOnMove({ control, setValue }: FlightForm, flight: Flight, timezone: string) {
  const [siteId, date, time] = useWatch({ control, name: ['siteId', 'date', 'time'] });
  const startAt = date && time && startOf({ date, time }, timezone, flight.startAt);
  const isStale =
    flight.weatherEstimated && startAt && needsOtherEstimate(flight, { siteId, startAt });
  useEffect(() => {
    if (isStale) setValue('estimating', true);
  }, [isStale, setValue]);
}

function EditFlightForm({ flight }: { flight: Flight }) {
  const { sites, unsent } = useLogbook();
  const refusal = unsent.get(flight.id)?.refused?.refusal;
  const about = { subjectId: flight.id, flight };
  const timezoneAt = (siteId: string) =>
    siteId === flight.siteId ? flight.timezone : timezoneOfSite(sites, siteId);
  const [deleted, setDeleted] = useState(false);

  const schema = useMemo(() => editFormOf(flight), [flight]);
  const saved: FlightValues = {
    ...typedFlight(flight),
    shownAt: flight.startAt,
    estimating: false,
  };
  const form = useEditForm({
    schema,
    saved,
    async onSubmit(changes, all) {
      const timezone = timezoneAt(all.siteId);
      if (changes.date) assertNotAhead(changes.date, timezone);
      const fields = enteredChanges(flight, changes, all, timezone);
      await queueWrite({ kind: 'editFlight', ...about, fields });
      showToast('Flight saved');
      goBack('/logbook');
    },
  });
  const timezone = timezoneAt(useWatch({ control: form.control, name: 'siteId' }));
  useNewEstimateOnMove(form, flight, timezone);
  useLeaveGuard({ ...form, hasUnsavedWork: () => !deleted && form.hasUnsavedWork() });

  async function remove() {
    const agreed = await confirm({
      title: 'Delete this flight?',
      message: 'It leaves your logbook and your totals for good.',
      action: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    await queueWrite({ kind: 'deleteFlight', ...about });
    setDeleted(true);
    showToast('Flight deleted');
    goBack('/logbook');
  }

  return (
    <Screen
      title={TITLE}
      aside={formatDate(flight.localDate, 'full')}
      back="/logbook"
      problem={form.problem}
      actions={
        <>
          {!isBilled(flight) && <Button variant="secondary" label="Delete" onPress={remove} />}
          <Button label="Save flight" onPress={withPlan(form.submit)} />
        </>
      }
    >
      {refusal && (
        <Notice tone="danger" title="The server refused this" message={refusal.message} />
      )}
      <BilledNotices flight={flight} />
      <FlightFields
        control={form.control}
        getValues={form.getValues}
        setValue={form.setValue}
        timezone={timezone}
        locked={lockedFields(flight)}
        imported={flight.importId !== null}
      />
    </Screen>
  );
}
